import { contract } from '@cyclist-safety/shared/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from './useApi.js';

/** The query of every lesson in full, which stays on the phone. It is in the app's language by default. */
export function useLessons({ language, ...options } = {}) {
  const { i18n } = useTranslation();
  return useApiQuery(
    contract.modules.list,
    { query: { language: language ?? i18n.language } },
    { keep: true, ...options },
  );
}
