/** Bits of a way's flags: the directions in which a bicycle may ride it. */
export const FORWARD = 1;
export const BACKWARD = 2;
export const OPEN = FORWARD | BACKWARD;

/** What a metre costs on a cycleway or an approved safe path, where a quiet street costs 1. */
export const BEST_RATE = 0.7;

// The road file stores positions in this list, so reordering it needs a new format version.
const CLASSES = [
  { name: 'trunk', rate: 5, isMain: true, isMajor: true },
  { name: 'primary', rate: 3.5, isMain: true, isMajor: true },
  { name: 'secondary', rate: 1.5, isMajor: true },
  { name: 'tertiary', rate: 1.1, isMajor: true },
  { name: 'unclassified', rate: 1 },
  { name: 'residential', rate: 1 },
  // In Indonesia these are narrow alleys.
  { name: 'living_street', rate: 1.3 },
  { name: 'road', rate: 1.3 },
  { name: 'service', rate: 1.6 },
  { name: 'track', rate: 2.2 },
  { name: 'path', rate: 2.6 },
  { name: 'footway', rate: 1.4 },
  { name: 'pedestrian', rate: 1.4 },
  { name: 'cycleway', rate: BEST_RATE },
];
const CLASS_INDEX = new Map(CLASSES.map(({ name }, index) => [name, index]));
const [ROUGH, BIKE_LANE, KINDS_PER_CLASS] = [1, 2, 4];
const ROUGH_FACTOR = 1.6;
const BIKE_LANE_FACTOR = 0.75;

/** By a way's kind: its cost per metre, whether it is trunk or primary, and whether maps draw it bold. */
export const KINDS = CLASSES.flatMap((each) =>
  Array.from({ length: KINDS_PER_CLASS }, (_, traits) => ({
    ...each,
    rate: Math.max(
      BEST_RATE,
      each.rate * (traits & ROUGH ? ROUGH_FACTOR : 1) * (traits & BIKE_LANE ? BIKE_LANE_FACTOR : 1),
    ),
  })),
);

const words = (list) => new Set(list.split(' '));

const LANE_KEYS = ['cycleway', 'cycleway:both', 'cycleway:left', 'cycleway:right'];
export const WAY_KEYS = words(
  `highway name access vehicle bicycle toll motorroad route area oneway oneway:bicycle junction surface ${LANE_KEYS.join(' ')}`,
);
export const NODE_KEYS = words('barrier access vehicle bicycle locked');

const PERMITS = words('yes designated official permissive destination public unknown');
const NEEDS_PERMISSION = words('footway pedestrian');
const ROUGH_SURFACES = words('unpaved gravel dirt earth ground grass mud sand pebblestone rock');
const LANES = words('lane track');
const SOLID_BARRIERS = words(
  'yes wall retaining_wall fence hedge ditch debris guard_rail stile turnstile full-height_turnstile kissing_gate',
);
const ONE_WAYS = new Map([
  ...['yes', 'true', '1'].map((value) => [value, FORWARD]),
  ...['-1', 'reverse'].map((value) => [value, BACKWARD]),
  ...['no', 'false', '0'].map((value) => [value, OPEN]),
  // Its direction changes with the hour.
  ['reversible', 0],
]);

function isForbidden({ bicycle, vehicle, access }) {
  const rule = bicycle ?? vehicle ?? access;
  return rule !== undefined && !PERMITS.has(rule);
}

const isClosed = (tags) =>
  isForbidden(tags) ||
  tags.access === 'private' ||
  tags.route === 'ferry' ||
  [tags.toll, tags.motorroad, tags.area].includes('yes') ||
  (NEEDS_PERMISSION.has(tags.highway) && !tags.bicycle);

function directionsOf(tags) {
  const isRoundabout = tags.junction === 'roundabout' || tags.junction === 'circular';
  const forEveryone = ONE_WAYS.get(tags.oneway) ?? (isRoundabout ? FORWARD : OPEN);
  return ONE_WAYS.get(tags['oneway:bicycle']) ?? (tags.cycleway?.startsWith('opposite') ? OPEN : forEveryone);
}

/** A highway's `kind`, and in `flags` the directions open to a bicycle, which may be none. */
export function judgeWay(tags) {
  const isCyclePath = tags.bicycle === 'designated' && ['path', 'footway'].includes(tags.highway);
  const index = CLASS_INDEX.get(isCyclePath ? 'cycleway' : tags.highway.replace(/_link$/, ''));
  if (index === undefined || isClosed(tags)) return { kind: 0, flags: 0 };
  const traits =
    (ROUGH_SURFACES.has(tags.surface) ? ROUGH : 0) |
    (LANE_KEYS.some((key) => LANES.has(tags[key])) ? BIKE_LANE : 0);
  return { kind: index * KINDS_PER_CLASS + traits, flags: directionsOf(tags) };
}

/** Gates and bollards let a bicycle through unless their tags say otherwise. */
export const blocksBicycles = (tags) =>
  isForbidden(tags) || (!tags.bicycle && (tags.locked === 'yes' || SOLID_BARRIERS.has(tags.barrier)));
