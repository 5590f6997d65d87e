import { SECOND_MS } from '@cyclist-safety/shared/constants/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components/index.js';
import { useFormat } from '../../hooks/useFormat.js';

const MOST_NAMED = 5;

/** Names the stretches with no fixes, and leads to the usual cure: the phone maker's battery settings. */
export function Gaps({ gaps, wasInterrupted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const count = gaps.length;
  if (count === 0 && !wasInterrupted) return null;

  const named = gaps.slice(0, MOST_NAMED).map(({ startT, endT, distanceM }) =>
    t('summary.gap', {
      time: format.time(startT),
      duration: format.duration((endT - startT) / SECOND_MS),
      distance: format.distance(distanceM),
    }),
  );
  if (count > MOST_NAMED) named.push(t('summary.moreGaps', { more: count - MOST_NAMED }));
  return (
    <Notice
      kind="warning"
      title={count > 0 ? t('summary.gaps', { count }) : t('summary.interrupted')}
      message={[...named, t('summary.gapCause')].join('\n')}
    >
      <Button
        small
        variant="secondary"
        label={t('summary.batterySteps')}
        onPress={() => navigation.navigate('BatterySteps')}
      />
    </Notice>
  );
}
