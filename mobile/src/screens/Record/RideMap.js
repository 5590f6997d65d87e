import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useRouteLines } from '../../components/guidance/useRouteLines.js';
import { MapView } from '../../components/map/MapView.js';
import { trailLines } from '../../components/recording/trailLines.js';
import { useRider } from '../../data/hooks/useRider.js';
import { selectRideStatus } from '../../store/recording.js';
import { colors, radii } from '../../theme/index.js';

const FOLLOW_SPAN_M = 600;
const IN_SIGHT_SHARE = 0.4;

// Doubled until the route is in sight, so that the zoom does not change with every fix.
function selectSpanM({ guidance }) {
  let spanM = FOLLOW_SPAN_M;
  while (guidance?.awayM > spanM * IN_SIGHT_SHARE) spanM *= 2;
  return spanM;
}

/** Follows the rider while recording, and shows the whole ride during a pause. */
export function RideMap() {
  const { t } = useTranslation();
  const { recorder, locator } = useRider();
  const isRecording = useSelector(selectRideStatus) === 'recording';
  const position = useSelector((state) => state.recording.position);
  const spanM = useSelector(selectSpanM);
  const lines = [...useRouteLines(), ...trailLines(recorder.trail())];
  const view =
    isRecording || lines.length === 0
      ? { center: position ?? locator.lastFix() ?? undefined, spanM }
      : { fit: lines.flatMap(({ points }) => points) };
  const pins = position
    ? [{ id: 'rider', lat: position.lat, lng: position.lng, shape: 'position', color: colors.accent }]
    : [];
  return <MapView dark label={t('record.map')} style={styles.map} {...{ lines, pins }} {...view} />;
}

const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: 200, borderRadius: radii.sheet } });
