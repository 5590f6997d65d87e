import { anchorOf, outlineOf } from '@cyclist-safety/shared/calc/geometry';
import { HAZARD_LOOKS, hazardOverlays } from '@cyclist-safety/shared/map/hazardOverlays';
import { geometryInput } from '@cyclist-safety/shared/schemas/geometry';
import { listProblems } from '@cyclist-safety/shared/schemas/problems';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ReviewActions } from '../../../components/admin/ReviewActions.js';
import { ChipChoice, IconButton, Text } from '../../../components/index.js';
import { HazardFacts, nameHazard } from '../../../components/map/HazardFacts.js';
import { MapView } from '../../../components/map/MapView.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { describeProblem } from '../../../i18n/describeError.js';
import { radii } from '../../../theme/index.js';
import { SHAPES } from './draftGeometry.js';

const RADII_M = [25, 50, 100, 250];
const POINT_SPAN_M = 600;

export function ShapeEditor({ hazard, onDecide }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState({ shape: 'reported', taps: [], radiusM: 50 });
  const change = (changes) => setDraft({ ...draft, ...changes });
  const { shape, taps, radiusM } = draft;
  const reported = hazard.geometry;
  const geometry = SHAPES[shape]({ ...draft, reported });
  const fault = geometry && geometryInput.safeParse(geometry).error;

  const overlays = hazardOverlays([{ id: hazard.id, type: hazard.type, geometry, ...anchorOf(reported) }]);
  const corners =
    shape === 'circle'
      ? []
      : taps.map((tap, id) => ({ id, ...tap, color: HAZARD_LOOKS[hazard.type].color, shape: 'dot' }));

  return (
    <>
      <MapView
        interactive
        withStreets
        label={t('hazardReport.where')}
        {...(reported.type === 'Point'
          ? { center: anchorOf(reported), spanM: POINT_SPAN_M }
          : { fit: outlineOf(reported) })}
        {...overlays}
        pins={[...overlays.pins, ...corners]}
        onPress={(point) => shape !== 'reported' && change({ taps: [...taps, point] })}
        style={styles.map}
      >
        {taps.length > 0 && (
          <IconButton
            icon={Undo2}
            label={t('hazardQueue.undo')}
            onPress={() => change({ taps: taps.slice(0, -1) })}
            style={styles.undo}
          />
        )}
      </MapView>
      <Text variant="small" color={fault ? 'danger' : 'muted'} aria-live="polite">
        {fault ? describeProblem(listProblems(fault)[0]) : t(`hazardQueue.hint.${shape}`)}
      </Text>
      <ChipChoice
        label={t('hazardQueue.shape')}
        options={Object.keys(SHAPES).map((value) => ({ value, label: t(`hazardQueue.${value}`) }))}
        value={shape}
        onChange={(chosen) => chosen !== shape && change({ shape: chosen, taps: [] })}
      />
      {shape === 'circle' && (
        <ChipChoice
          label={t('hazardQueue.radius')}
          options={RADII_M.map((value) => ({ value, label: format.distance(value) }))}
          value={radiusM}
          onChange={(chosen) => change({ radiusM: chosen })}
        />
      )}
      <ReviewActions
        name={nameHazard(t, hazard)}
        canApprove={Boolean(geometry) && !fault}
        onDecide={(decision) =>
          onDecide(decision.status === 'approved' ? { ...decision, geometry } : decision)
        }
      />
      <HazardFacts hazard={hazard} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 280, borderRadius: radii.card },
  undo: { position: 'absolute', top: 12, left: 12 },
});
