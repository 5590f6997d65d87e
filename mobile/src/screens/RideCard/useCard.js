import { splitSegments } from '@cyclist-safety/shared/calc/segments';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { prepareRoute } from '../../components/drawing/route.js';
import { useStreets } from '../../components/pictures/useStreets.js';
import { describeRide, preparePace } from '../../components/rideCard/describeRide.js';
import { LAYOUTS } from '../../components/rideCard/layouts/index.js';
import { useHiddenEnds } from '../../data/hooks/useHiddenEnds.js';
import { useUser } from '../../data/hooks/useUser.js';
import { CARD_PALETTES } from '../../theme/cardPalettes.js';
import { useStreakDays } from './useStreakDays.js';

/** A ride's `card`, and `pictureOf(layout)`, which composes each layout once for the same choices. */
export function useCard(
  kit,
  ride,
  { size, palette, showsSpeed, showsDate, isMonochrome },
  { hidesEnds, photo },
) {
  const { language } = useTranslation().i18n;
  const riderName = useUser().displayName;
  const shownPoints = useHiddenEnds(ride.points, hidesEnds);
  const route = useMemo(() => prepareRoute(splitSegments(shownPoints)), [shownPoints]);
  const pace = useMemo(() => preparePace(ride), [ride]);
  const streets = useStreets(route);
  const streakDays = useStreakDays(ride);

  return useMemo(() => {
    const card = describeRide(
      kit,
      { ride, pace, route, streets, streakDays, riderName },
      { language, showsSpeed, showsDate },
    );
    const look = { size, palette: CARD_PALETTES[palette], photo: photo && { ...photo, isMonochrome } };
    const pictures = {};
    return { card, pictureOf: (layout) => (pictures[layout] ??= kit.compose(LAYOUTS[layout], card, look)) };
  }, [
    kit,
    ride,
    pace,
    route,
    streets,
    streakDays,
    riderName,
    language,
    showsSpeed,
    showsDate,
    size,
    palette,
    photo,
    isMonochrome,
  ]);
}
