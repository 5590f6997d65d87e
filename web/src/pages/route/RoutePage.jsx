import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { ROAD_DATA_CREDIT } from '@cyclist-safety/shared/constants/planner';
import { hazardOverlays } from '@cyclist-safety/shared/map/hazardOverlays';
import { useMemo } from 'react';
import { usePublicRecord } from '../../data/usePublicRecord.js';
import { PageMap } from '../../map/PageMap.jsx';
import { colors } from '../../ui/colors.js';
import { useFormat, useText } from '../../ui/language.js';
import { MessagePage, Page, WaitingPage } from '../../ui/Page.jsx';
import * as texts from './text.js';

function RouteMap({ route }) {
  const drawing = useMemo(() => {
    const pieces = route.polylines.map(decodePolyline);
    const hazards = hazardOverlays(route.warnings);
    const lines = pieces.map((points, index) => ({ id: `piece-${index}`, points, color: colors.accent }));
    return { ...hazards, lines: [...lines, ...hazards.lines], fit: pieces.flat() };
  }, [route]);
  return <PageMap label={useText(texts).map} {...drawing} />;
}

function Warnings({ warnings }) {
  const text = useText(texts);
  const format = useFormat();
  return (
    <section className="card">
      <h2 className="overline">{text.warnings}</h2>
      {warnings.length === 0 && <p className="muted">{text.noWarnings}</p>}
      {warnings.map(({ hazardId, type, place, atKm }) => (
        <p key={hazardId}>
          <strong>{text.types[type]}</strong> {text.where(place, format.number(atKm, 1))}
        </p>
      ))}
    </section>
  );
}

export function RoutePage({ linkId }) {
  const text = useText(texts);
  const format = useFormat();
  const { record: route, hasFailed } = usePublicRecord(`/shared-routes/${linkId}`);
  if (route === undefined) return <WaitingPage hasFailed={hasFailed} />;
  if (route === null) return <MessagePage title={text.goneTitle} message={text.gone} />;
  const hasLine = route.polylines.length > 0;

  return (
    <Page title={route.name} map={hasLine && <RouteMap route={route} />}>
      <h1>{route.name}</h1>
      <p className="tag info">{`${text.kind} · ${format.distance(route.lengthM)}`}</p>
      {!route.showsEnds && <p className="muted small">{hasLine ? text.hiddenEnds : text.allHidden}</p>}
      {hasLine && <Warnings warnings={route.warnings} />}
      <p className="muted small">{ROAD_DATA_CREDIT}</p>
    </Page>
  );
}
