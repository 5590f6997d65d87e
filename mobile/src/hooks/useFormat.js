import { formatFor } from '@cyclist-safety/shared/text/format';
import { useTranslation } from 'react-i18next';

export const useFormat = () => formatFor(useTranslation().i18n.language);
