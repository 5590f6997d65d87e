import { formatFor } from '@cyclist-safety/shared/text/format';
import { createContext, useContext } from 'react';

export const LanguageContext = createContext(null);

/** The reader's half of a text module, which exports `id` and `en`. */
export const useText = (texts) => texts[useContext(LanguageContext).language];

export const useFormat = () => formatFor(useContext(LanguageContext).language);
