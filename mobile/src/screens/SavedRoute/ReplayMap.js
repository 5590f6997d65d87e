import { measureRoute, pointAt } from '@cyclist-safety/shared/calc/routeMeasure';
import { hazardOverlays } from '@cyclist-safety/shared/map/hazardOverlays';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ProgressBar, Row, Stack, Text } from '../../components/index.js';
import { MapView } from '../../components/map/MapView.js';
import { clock } from '../../device/clock.js';
import { useFormat } from '../../hooks/useFormat.js';
import { colors, radii } from '../../theme/index.js';

const REPLAY_MS = 12_000;
const FRAME_MS = 40;
const FRAME = { height: 260, borderRadius: radii.sheet };

/** `share` runs from 0 to 1 while playing, and is null otherwise. */
function useReplay() {
  const [share, setShare] = useState(null);
  const isPlaying = share !== null;
  useEffect(() => {
    if (!isPlaying) return;
    const startTime = clock.now();
    return clock.every(FRAME_MS, () => {
      const reached = (clock.now() - startTime) / REPLAY_MS;
      setShare((shown) => (shown !== null && reached < 1 ? reached : null));
    });
  }, [isPlaying]);
  return { share, isPlaying, toggle: () => setShare(isPlaying ? null : 0) };
}

export function ReplayMap({ points, warnings }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { share, isPlaying, toggle } = useReplay();
  const route = useMemo(() => measureRoute(points), [points]);
  const drawing = useMemo(() => {
    const hazards = hazardOverlays(warnings ?? []);
    return { ...hazards, lines: [{ id: 'route', points, color: colors.accent }, ...hazards.lines] };
  }, [points, warnings]);
  const atM = (share ?? 0) * route.lengthM;
  const marker = { ...pointAt(route, atM), id: 'marker', shape: 'position', color: colors.accent };

  return (
    <>
      <MapView
        interactive
        withStreets
        showsRoute
        label={t('routes.map')}
        fit={points}
        style={FRAME}
        {...drawing}
        pins={[...drawing.pins, marker]}
      />
      <Row>
        <IconButton
          variant="solid"
          icon={isPlaying ? Square : Play}
          label={isPlaying ? t('routes.stopReplay') : t('routes.replay')}
          onPress={toggle}
        />
        <Stack gap={6} grow>
          <Text variant="smallStrong">
            {isPlaying ? t('routes.atKm', { km: format.km(atM) }) : t('routes.replay')}
          </Text>
          <ProgressBar label={t('routes.replay')} share={share ?? 0} />
        </Stack>
      </Row>
    </>
  );
}
