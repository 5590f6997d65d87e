import { regionOf } from '@cyclist-safety/shared/constants/regions';
import { hazardOverlays } from '@cyclist-safety/shared/map/hazardOverlays';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { byImportance } from '../../components/briefing/digest.js';
import { pinOf } from '../../components/briefing/waypointLooks.js';
import { Button, ChipChoice, IconButton, Row, Screen, Stack, Text } from '../../components/index.js';
import { LocateButton } from '../../components/map/LocateButton.js';
import { MapView } from '../../components/map/MapView.js';
import { PlaceSearch } from '../../components/map/PlaceSearch.js';
import { useUser } from '../../data/hooks/useUser.js';
import { useFormat } from '../../hooks/useFormat.js';
import { describeNote } from '../../i18n/describeNote.js';
import { ask } from '../../lib/feedback.js';
import { colors } from '../../theme/index.js';

const CITY_SPAN_M = 12_000;
const DISTRICT_SPAN_M = 4000;

function overlaysOf({ taps, points, checkpoints }, warnings) {
  const hazards = hazardOverlays(warnings.filter(({ code }) => code === 'hazard'));
  return {
    areas: hazards.areas,
    lines: [{ id: 'route', points, color: colors.accent }, ...hazards.lines],
    pins: [
      ...taps
        .slice(1)
        .map(({ id, leg, ...tap }) => ({ ...(leg?.at(-1) ?? tap), id, color: colors.accent, shape: 'dot' })),
      ...hazards.pins,
      ...points.slice(0, 1).map((start) => ({ ...start, id: 'start', ...pinOf({ kind: 'start' }) })),
      ...checkpoints.map((each, index) => ({ ...each, ...pinOf({ kind: 'checkpoint', number: index + 1 }) })),
    ],
  };
}

/** The length so far and the head of the briefing, or what to tap next. */
function Progress({ drawing, briefing, tool }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [worst] = byImportance(briefing?.warnings ?? []);
  const facts = [
    format.distance(drawing.lengthM),
    briefing &&
      (worst ? t('events.draw.warnings', { count: briefing.warnings.length }) : t('briefing.noHazards')),
  ];
  const lastTap = drawing.taps.at(-1);
  const hint = lastTap ? (tool === 'route' && lastTap.straightBecause) || tool : 'start';
  return (
    <Stack gap={0} aria-live="polite" style={styles.progress}>
      <Text variant="strong">{facts.filter(Boolean).join(' · ')}</Text>
      {worst && (
        <Text
          variant="smallStrong"
          color={worst.severity === 'danger' ? 'danger' : 'warning'}
          numberOfLines={1}
        >
          {describeNote(worst, briefing.regionCode).title}
        </Text>
      )}
      <Text variant="small" color="muted">
        {t(`events.draw.hint.${hint}`)}
      </Text>
    </Stack>
  );
}

function DiscardButton({ onDiscard }) {
  const { t } = useTranslation();
  const question = {
    title: t('events.draft.discardTitle'),
    message: t('events.draft.discardMessage'),
    yes: t('common.discard'),
    danger: true,
  };
  return (
    <IconButton
      icon={Trash}
      label={t('events.draft.discard')}
      onPress={async () => (await ask(question)) && onDiscard()}
    />
  );
}

export function DrawStep({ drawing, preview, onDone, onDiscard }) {
  const { t } = useTranslation();
  const region = regionOf(useUser().regionCode);
  const [tool, setTool] = useState('route');
  const hasLine = drawing.points.length > 1;
  const [view, setView] = useState(
    hasLine ? { fit: drawing.points } : { center: drawing.points[0] ?? region, spanM: CITY_SPAN_M },
  );
  const lookAt = (center) => setView({ center, spanM: DISTRICT_SPAN_M, viewKey: Date.now() });
  const briefing = hasLine ? preview?.data : null;
  const tools = ['route', 'checkpoint'].map((value) => ({
    value,
    label: t(`events.draw.${value}`),
    style: styles.tool,
  }));

  const footer = (
    <>
      <ChipChoice label={t('events.draw.tool')} options={tools} value={tool} onChange={setTool} />
      <Progress {...{ drawing, briefing, tool }} />
      <Row gap={8}>
        <IconButton
          icon={Undo2}
          size={56}
          label={t('events.draw.undo')}
          disabled={drawing.taps.length === 0}
          onPress={drawing.undo}
        />
        <Button grow label={t('common.next')} disabled={!hasLine} onPress={onDone} />
      </Row>
    </>
  );

  return (
    <Screen
      scroll={false}
      title={t('events.draw.title')}
      actions={onDiscard && <DiscardButton onDiscard={onDiscard} />}
      footer={footer}
    >
      <PlaceSearch onPick={lookAt}>
        <MapView
          interactive
          withStreets
          showsRoute
          label={t('briefing.map')}
          {...view}
          {...overlaysOf(drawing, briefing?.warnings ?? [])}
          onPress={tool === 'route' || !hasLine ? drawing.extendTo : drawing.addCheckpoint}
          style={styles.map}
        >
          <LocateButton label={t('map.locate')} onLocated={lookAt} />
        </MapView>
      </PlaceSearch>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  tool: { flexGrow: 1 },
  progress: { minHeight: 62, justifyContent: 'center' },
});
