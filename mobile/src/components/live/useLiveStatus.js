import { STALE_AFTER_MS } from '@cyclist-safety/shared/constants/live';
import { MINUTE_MS, SECOND_MS } from '@cyclist-safety/shared/constants/time';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { usePendingWrites } from '../../data/hooks/usePendingWrites.js';
import { liveStop } from '../../data/writes/live.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useNow } from '../../hooks/useNow.js';

/** The state of live sharing, with a `kind` of colour and a `summary` of what the family sees. */
export function useLiveStatus() {
  const { t } = useTranslation();
  const format = useFormat();
  const { share, sentFixAt, lacksPermission } = useSelector((state) => state.live);
  const isClosing = usePendingWrites(liveStop).some(({ status }) => status === 'queued');
  const ageMs = useNow(share ? SECOND_MS : MINUTE_MS) - sentFixAt;

  function describe() {
    if (!share) return isClosing ? ['warning', t('live.closingTitle')] : ['accent', t('live.off')];
    if (sentFixAt === null) return ['warning', t('live.waiting')];
    if (ageMs < STALE_AFTER_MS) return ['success', t('live.on')];
    return ['warning', t('live.stale', { age: format.duration(ageMs / SECOND_MS) })];
  }

  const [kind, summary] = describe();
  return { share, isClosing, lacksPermission, kind, summary };
}
