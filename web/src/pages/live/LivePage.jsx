import { isPrecise } from '@cyclist-safety/shared/calc/fix';
import { TIME_ZONES } from '@cyclist-safety/shared/constants/regions';
import { formatPosition, mapLink } from '@cyclist-safety/shared/text/sosMessage';
import { colors } from '../../ui/colors.js';
import { useFormat, useText } from '../../ui/language.js';
import { MessagePage, Page, WaitingPage } from '../../ui/Page.jsx';
import { assessShare } from './assessShare.js';
import { CutOffBanner, SilenceBanner, SosBanner } from './Banners.jsx';
import { RiderMap } from './RiderMap.jsx';
import * as texts from './text.js';
import { useShare } from './useShare.js';

function Position({ position, isFresh, timeOf }) {
  const text = useText(texts);
  const format = useFormat();
  return (
    <>
      <section className="card">
        <h2 className="overline">
          {isFresh ? text.position : text.lastPosition} · {timeOf(position.at)}
        </h2>
        <p className="figure">{formatPosition(position)}</p>
        {position.place && <p>{text.near(position.place)}</p>}
        {!isPrecise(position) && (
          <p className="tag warning">{text.accuracy(format.distance(position.accuracyM))}</p>
        )}
      </section>
      <a className="button" href={mapLink(position)} target="_blank" rel="noreferrer">
        {text.openMap}
      </a>
    </>
  );
}

export function LivePage({ linkId }) {
  const text = useText(texts);
  const format = useFormat();
  const { view, now, isCutOff } = useShare(linkId);
  if (!view) return <WaitingPage hasFailed={isCutOff} />;
  if (!view.active) return <MessagePage title={text.endedTitle} message={text.ended} />;

  const { position, ageSec, silence, ...fix } = assessShare(view, now);
  const isFresh = fix.isFresh && !isCutOff;
  const name = view.riderName ?? text.someone;
  const needsHelp = Boolean(view.sos) && !view.sos.resolvedAt;
  const timeOf = (time) => format.time(time, TIME_ZONES[view.zoneLabel]);
  const freshColor = needsHelp ? colors.sos : colors.accent;
  const describeAge = isFresh ? text.fresh : text.stale;

  return (
    <Page
      title={needsHelp ? text.sosTitle(name) : text.title}
      map={
        position && (
          <RiderMap position={position} label={text.map(name)} color={isFresh ? freshColor : colors.stale} />
        )
      }
      isUrgent={needsHelp || Boolean(silence)}
      banner={
        <>
          {view.sos && <SosBanner sos={view.sos} hasPosition={Boolean(position)} {...{ name, timeOf }} />}
          {isCutOff && <CutOffBanner />}
          {silence && <SilenceBanner isAdvised={needsHelp} {...{ silence, name, timeOf }} />}
        </>
      }
    >
      <h1>{name}</h1>
      <p className={isFresh ? 'tag success' : 'tag'}>
        {position ? describeAge(format.duration(ageSec)) : text.waiting}
      </p>
      {position && <Position {...{ position, isFresh, timeOf }} />}
      <p className="muted small">{text.expires(timeOf(view.expiresAt))}</p>
    </Page>
  );
}
