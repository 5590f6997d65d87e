import { splitAtGaps } from '@cyclist-safety/shared/calc/segments';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { TrackMap } from '../../components/rides/TrackMap.js';
import { colors, radii } from '../../theme/index.js';

const FRAME = { height: 280, borderRadius: radii.sheet };

export function RideMap({ ride: { points, gaps } }) {
  const { t } = useTranslation();
  const drawing = useMemo(
    () => ({
      ...splitAtGaps(points, gaps),
      pins: [
        {
          ...points.at(-1),
          id: 'finish',
          shape: 'square',
          color: colors.accent,
          text: 'B',
          label: t('rides.finish'),
        },
        { ...points[0], id: 'start', color: colors.accent, text: 'A', label: t('rides.start') },
      ],
    }),
    [points, gaps, t],
  );
  return <TrackMap interactive style={FRAME} {...drawing} />;
}
