import { haversineM } from '@cyclist-safety/shared/calc/geo';
import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { hazardOverlays } from '@cyclist-safety/shared/map/hazardOverlays';
import { useIsFocused } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Metric, Notice, Row, Screen, toast } from '../../components/index.js';
import { MapView } from '../../components/map/MapView.js';
import { WarningList } from '../../components/rides/WarningList.js';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useFormat } from '../../hooks/useFormat.js';
import { describeError } from '../../i18n/describeError.js';
import { colors, radii } from '../../theme/index.js';
import { LoopActions } from './LoopActions.js';

const NOTABLE_REPEATED_SHARE = 0.1;
const NOTABLE_APPROACH_M = 150;

function overlaysOf({ polyline, warnings }) {
  const points = decodePolyline(polyline);
  const { pins, lines, areas } = hazardOverlays(warnings);
  return {
    fit: points,
    lines: [{ id: 'loop', points, color: colors.accent, width: 5 }, ...lines],
    pins: [{ id: 'start', ...points[0], shape: 'position', color: colors.accent }, ...pins],
    areas,
  };
}

export function PlannedLoop({ loop, onAnother, onBack }) {
  const { t } = useTranslation();
  const format = useFormat();
  const overlays = useMemo(() => overlaysOf(loop), [loop]);
  const approachM = haversineM(loop.request, overlays.fit[0]);
  useBackButton(useIsFocused() && onBack);

  return (
    <Screen title={t('planner.result')} onBack={onBack} footer={<LoopActions key={loop.id} loop={loop} />}>
      <Row wrap style={styles.figures}>
        <Metric label={t('planner.length')} value={format.km(loop.lengthM)} />
        <Button
          small
          variant="secondary"
          icon={RefreshCw}
          label={t('planner.another')}
          onPress={() => onAnother().catch((error) => toast(describeError(error)))}
        />
      </Row>
      <MapView interactive withStreets showsRoute label={t('routes.map')} style={styles.map} {...overlays} />
      {approachM > NOTABLE_APPROACH_M && (
        <Notice message={t('planner.startsAway', { distance: format.distance(approachM) })} />
      )}
      {loop.repeatedM > loop.lengthM * NOTABLE_REPEATED_SHARE && (
        <Notice message={t('planner.repeats', { distance: format.distance(loop.repeatedM) })} />
      )}
      <WarningList warnings={loop.warnings} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between' },
  map: { flexGrow: 1, minHeight: 220, borderRadius: radii.card },
});
