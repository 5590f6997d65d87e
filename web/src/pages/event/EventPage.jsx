import { decodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { ROAD_DATA_CREDIT } from '@cyclist-safety/shared/constants/planner';
import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { useMemo } from 'react';
import { usePublicRecord } from '../../data/usePublicRecord.js';
import { PageMap } from '../../map/PageMap.jsx';
import { colors } from '../../ui/colors.js';
import { useFormat, useText } from '../../ui/language.js';
import { MessagePage, Notice, Page, WaitingPage } from '../../ui/Page.jsx';
import * as texts from './text.js';

function overlaysOf({ routePolyline, plan }) {
  const points = decodePolyline(routePolyline);
  const stops = plan.stops.map(({ lat, lng }, index) => ({
    id: index,
    lat,
    lng,
    color: colors.accent,
    text: String(index + 1),
  }));
  return {
    fit: points,
    lines: [{ id: 'route', points, color: colors.accent }],
    pins: [...stops, { id: 'start', ...points[0], color: colors.accent, shape: 'square', text: 'S' }],
  };
}

function Invitation({ event }) {
  const text = useText(texts);
  const format = useFormat();
  const overlays = useMemo(() => overlaysOf(event), [event]);
  const zone = zoneOfRegion(event.regionCode);
  const { id, title, startsAt, status, plan } = event;

  return (
    <Page
      title={title}
      banner={status !== 'approved' && <Notice kind="warning" title={text[status]} />}
      map={<PageMap label={text.map} {...overlays} />}
    >
      <p className="overline">{format.longDate(startsAt, zone)}</p>
      <h1>{title}</h1>
      <p className="figure">{`${format.time(startsAt, zone)} · ${format.distance(event.lengthM)}`}</p>
      {status === 'approved' && (
        <div className="actions">
          <a className="button" href={`cyclistsafety://app/events/${id}`}>
            {text.openApp}
          </a>
          <a className="button secondary" href={`/app/events/${id}`}>
            {text.openBrowser}
          </a>
        </div>
      )}
      <Notice
        kind={event.hazardCount || event.needsLights ? 'warning' : 'info'}
        title={text.hazards(event.hazardCount)}
      >
        {event.needsLights && <strong>{text.lights}</strong>}
        <p>{text.briefing}</p>
      </Notice>
      <section className="card">
        <h2 className="overline">{text.meetingPoint}</h2>
        <p>{text.near(event.startPlace)}</p>
      </section>
      {plan.stops.length > 0 && (
        <section className="card">
          <h2 className="overline">{text.checkpoints}</h2>
          <ol>
            {plan.stops.map(({ name, atKm }, index) => (
              <li key={index}>{`${name} · km ${format.number(atKm, 1)}`}</li>
            ))}
          </ol>
        </section>
      )}
      {status === 'approved' && event.posterKey && (
        <img className="poster" src={`/media/${event.posterKey}`} alt={text.poster} loading="lazy" />
      )}
      <p className="muted small">{ROAD_DATA_CREDIT}</p>
    </Page>
  );
}

export function EventPage({ linkId }) {
  const text = useText(texts);
  const { record, hasFailed } = usePublicRecord(`/events/${linkId}/invitation`);
  if (record === undefined) return <WaitingPage hasFailed={hasFailed} />;
  return record ? (
    <Invitation event={record} />
  ) : (
    <MessagePage title={text.missingTitle} message={text.missing} />
  );
}
