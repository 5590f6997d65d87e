import { getLocales } from 'react-native-localize';

export const phoneLanguages = () => getLocales().map((locale) => locale.languageCode);
