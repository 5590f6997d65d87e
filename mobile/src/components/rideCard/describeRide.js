import { measureProgress, speedProfile, splitsOf } from '@cyclist-safety/shared/calc/splits';
import { ROAD_DATA_CREDIT } from '@cyclist-safety/shared/constants/planner';
import { TIME_ZONES } from '@cyclist-safety/shared/constants/regions';
import { formatFor } from '@cyclist-safety/shared/text/format';
import { i18n } from '../../i18n/index.js';

const CHART_BARS = 40;
const MOST_SPLITS = 6;
const WHOLE_TRACK_SHARE = 0.99;

/** The part of a card that takes a pass over every point. It is worked out once for a ride. */
export function preparePace({ points, distanceM, maxKmh }) {
  const progress = measureProgress(points);
  // A co-rider's copy lacks its ends, so its kilometres would be numbered wrongly.
  const isWhole = progress.at(-1).atM >= distanceM * WHOLE_TRACK_SHARE;
  return {
    // A bar of a very short ride spans a fix or two, whose jitter would pass the top speed printed below it.
    profile: maxKmh > 0 ? speedProfile(progress, CHART_BARS).map((kmh) => Math.min(kmh, maxKmh)) : [],
    splits: isWhole ? splitsOf(progress, MOST_SPLITS) : [],
  };
}

function describeFigures(ride, { splits }, { t, format, showsSpeed }) {
  const time = (seconds) => ({ value: format.stopwatch(Math.round(seconds)), seconds });
  const speed = (kmh) => ({ value: format.number(kmh, 1), unit: t('cards.kmh'), kmh });
  const km = (metres) => format.km(metres, Math.round(metres / 100) % 10 ? 1 : 0);
  const isInMetres = ride.distanceM < 1000;
  const elapsedSec = Math.max(ride.movingSec, (Date.parse(ride.endedAt) - Date.parse(ride.startedAt)) / 1000);
  const fastestKmh = Math.max(...splits.map(({ kmh }) => kmh));
  return {
    distance: {
      label: t('cards.distance'),
      ...(isInMetres
        ? { value: format.number(ride.distanceM), unit: 'm', longUnit: t('cards.metres') }
        : { value: format.km(ride.distanceM), unit: 'km', longUnit: t('cards.kilometres') }),
    },
    figures: [
      { label: t('cards.movingTime'), ...time(ride.movingSec) },
      ...(showsSpeed
        ? [
            { label: t('cards.averageSpeed'), ...speed(ride.avgKmh) },
            { label: t('cards.topSpeed'), ...speed(ride.maxKmh) },
          ]
        : [{ label: t('cards.totalTime'), ...time(elapsedSec) }]),
    ],
    splits: splits.map(({ fromM, toM, movingSec, kmh }) => ({
      stretch: isInMetres ? `${format.number(fromM)}–${format.number(toM)} m` : `${km(fromM)}–${km(toM)} km`,
      result: showsSpeed ? speed(kmh) : time(movingSec),
      share: kmh / fastestKmh,
    })),
  };
}

/** Everything that a layout may show, in the words and numbers of `language`. What is hidden is not in it. */
export function describeRide(kit, { ride, pace, route, streets, streakDays, riderName }, choices) {
  const { language, showsSpeed, showsDate } = choices;
  const [t, format] = [i18n.getFixedT(language), formatFor(language)];
  const dated = (style) => showsDate && format[style](ride.startedAt, TIME_ZONES[ride.zoneLabel]);
  const company = ride.coRiders ?? [];
  const names = company.map(({ displayName }) => kit.drawable(displayName)).filter(Boolean);
  const name = kit.drawable(riderName ?? '');

  function describeCompany(mostNames) {
    const shown = names.slice(0, mostNames);
    const values = { names: shown.join(', '), count: company.length - shown.length };
    if (company.length === 0) return name ? t('cards.riddenBy', { name }) : t('cards.motto');
    if (shown.length === 0) return t('cards.withRiders', values);
    return values.count ? t('cards.withMore', values) : t('cards.with', values);
  }

  return {
    ...describeFigures(ride, pace, { t, format, showsSpeed }),
    ...{ route, streets, describeCompany },
    brand: t('appName'),
    title: kit.drawable(ride.title) || t('cards.untitled'),
    date: dated('date'),
    longDate: dated('longDate'),
    startTime: dated('time'),
    profile: pace.profile,
    profileUnit: showsSpeed && t('cards.kmh'),
    coRiders: company,
    streak: streakDays > 1 ? { value: format.number(streakDays), caption: t('cards.streak') } : null,
    fuel: { label: t('cards.fuel'), value: 'Rp0' },
    streetCredit: ROAD_DATA_CREDIT,
    describeLength: (metres) => (metres < 1000 ? `${metres} m` : `${format.km(metres, 0)} km`),
    words: t('cards.words', { returnObjects: true }),
  };
}
