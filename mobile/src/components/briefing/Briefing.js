import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeNote, formatKm } from '../../i18n/describeNote.js';
import { Card, Notice, Text } from '../index.js';
import { byImportance, listWaypoints } from './digest.js';
import { DistanceStrip } from './DistanceStrip.js';
import { summariseHazards } from './hazardSummary.js';
import { NoteRow } from './NoteRow.js';
import { RouteMap } from './RouteMap.js';
import { WaypointList } from './WaypointList.js';
import { WaypointSheet } from './WaypointSheet.js';

const MOST_CHANGES_NAMED = 3;

function Changes({ warnings, clearedHazardCount, regionCode }) {
  const { t } = useTranslation();
  const news = byImportance(warnings.filter(({ isNew }) => isNew));
  const lines = [
    news.length && t('briefing.newCount', { count: news.length }),
    ...news
      .slice(0, MOST_CHANGES_NAMED)
      .map(
        (note) =>
          `• ${describeNote(note, regionCode).title}, ${t('briefing.km', { km: formatKm(note.atKm ?? 0) })}`,
      ),
    clearedHazardCount && t('briefing.clearedCount', { count: clearedHazardCount }),
  ];
  return (
    <Notice
      kind={news.length ? 'warning' : 'success'}
      title={t('briefing.changed')}
      message={lines.filter(Boolean).join('\n')}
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
