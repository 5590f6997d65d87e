import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@cyclist-safety/shared/constants/time';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useNow } from '../../hooks/useNow.js';

/** Gives `ageOf(epochMs)`: "just now", then whole minutes, then whole hours. */
export function useAge() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  return (time) => {
    const ageMs = now - time;
    if (ageMs < MINUTE_MS) return t('stories.justNow');
    const roundedMs = ageMs < HOUR_MS ? ageMs : ageMs - (ageMs % HOUR_MS);
    return t('stories.ago', { age: format.duration(roundedMs / SECOND_MS) });
  };
}
