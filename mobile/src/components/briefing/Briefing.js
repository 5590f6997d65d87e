import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeNote } from '../../i18n/describeNote.js';
import { Card, Notice, Text } from '../index.js';
import { byImportance, listWaypoints } from './digest.js';
import { DistanceStrip } from './DistanceStrip.js';
import { summariseHazards } from './hazardSummary.js';
import { NoteRow } from './NoteRow.js';
import { RouteMap } from './RouteMap.js';
import { WaypointList } from './WaypointList.js';
import { WaypointSheet } from './WaypointSheet.js';

function Changes({ warnings, clearedHazardCount }) {
  const { t } = useTranslation();
  const newCount = warnings.filter(({ isNew }) => isNew).length;
  const sentences = [
    newCount && t('briefing.newCount', { count: newCount }),
    clearedHazardCount && t('briefing.clearedCount', { count: clearedHazardCount }),
  ];
  return (
    <Notice
      kind={newCount ? 'warning' : 'success'}
      title={t('briefing.changed')}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

/** The briefing of an event, or of a draft with the same fields, as members, organisers and admins read it. */
export function Briefing({ event }) {
  const { t } = useTranslation();
  const { regionCode, warnings, etiquette, plan } = event;
  const [selectedId, setSelectedId] = useState(null);
  const points = useMemo(() => decodePolyline(event.routePolyline), [event.routePolyline]);
  const waypoints = useMemo(() => listWaypoints(event, points), [event, points]);
  const route = { points, waypoints, regionCode, onSelect: setSelectedId };

  const worded = (note) => ({ ...note, ...describeNote(note, regionCode) });
  const headlines = byImportance([
    ...warnings.filter(({ code }) => code !== 'hazard').map(worded),
    summariseHazards(warnings.filter(({ code }) => code === 'hazard')),
  ]);
  const rowsOf = (notes) => notes.map((note, index) => <NoteRow key={index} note={note} />);

  return (
    <>
      <Changes {...event} />
      <Card title={t('briefing.first')}>{rowsOf(headlines)}</Card>
      <Card title={t('briefing.route')}>
        <RouteMap {...route} />
        <DistanceStrip {...route} darkSpells={warnings.filter(({ code }) => code.startsWith('dark_'))} />
        <WaypointList {...route} />
        <Text variant="small" color="muted">
          {t('briefing.pace', { pace: Math.round(plan.paceKmh), stop: plan.stopMin })}
        </Text>
      </Card>
      <Card title={t('briefing.etiquette')}>{rowsOf(etiquette.map(worded))}</Card>
      {selectedId && <WaypointSheet {...route} selectedId={selectedId} onClose={() => setSelectedId(null)} />}
    </>
  );
}
