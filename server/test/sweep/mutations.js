import { mutateText, pickFrom } from '../../../packages/shared/test/mutations.js';
import { toJson, Verbatim } from './send.js';

const verbatim = (...texts) => texts.map((text) => new Verbatim(text));
const DEPTH = 10_000;

const OTHER_TYPES = [
  ...[undefined, null, true, 7, '', 'text', [], [[]], [null], {}, { length: 1e9 }],
  ...verbatim('['.repeat(DEPTH) + ']'.repeat(DEPTH), `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`),
  ...verbatim('{"__proto__":{"role":"admin"}}', '{"toString":1,"valueOf":1}'),
];
const TEXTS = [
  '\0',
  'a\0b',
  '\ud83d',
  'a\udc00',
  ' ',
  '\u202e\u0301',
  "'%_\\$1;--",
  'constructor',
  '🚲'.repeat(30),
  'ﷺ'.repeat(60),
  'x'.repeat(30_000),
];
const NUMBERS = [0, -1, 0.5, 90, -180, 2 ** 31, 2 ** 53, 1e300, -1e308, 5e-324, ...verbatim('1e999', '-0')];
const TIMES = [
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00Z',
  '1970-01-01T00:00:00+14:00',
  '2199-12-31T23:59:59Z',
  '2199-12-31T23:59:59-12:00',
  '9999-12-31T23:59:59-23:59',
  '2100-01-01T00:00:00+23:59',
  '2100-02-29T00:00:00Z',
  `2100-01-01T00:00:00.${'9'.repeat(200)}Z`,
];
const BROKEN_ESCAPES = verbatim('%', '%E0%A4%A', '%ff', '%ED%A0%80', '%00', '..%2F..');

const isBranch = (value) => Array.isArray(value) || value?.constructor === Object;

/** The path of `value` and of everything in it. A list's first and last items stand for the rest. */
function pathsIn(value, path = []) {
  if (!isBranch(value)) return [path];
  const keys = Array.isArray(value) ? [...new Set([0, value.length - 1])] : Object.keys(value);
  return [path, ...keys.flatMap((key) => pathsIn(value[key], [...path, key]))];
}

const valueAt = (root, path) => path.reduce((value, key) => value?.[key], root);

export function replaceAt(root, [key, ...rest], value) {
  if (key === undefined) return value;
  if (!isBranch(root)) return root;
  return Object.assign(Array.isArray(root) ? [...root] : { ...root }, {
    [key]: replaceAt(root[key], rest, value),
  });
}

export const listPathsIn = (body) => pathsIn(body).filter((path) => Array.isArray(valueAt(body, path)));

// Every hard case of the value's own type, since those get past a schema, and a seeded few of other types.
function replacementsFor(value, random) {
  const aFew = (list) => [pickFrom(list, random), pickFrom(list, random)];
  const common = [...aFew(OTHER_TYPES), [value, value]];
  if (typeof value === 'number') return [...common, ...NUMBERS];
  if (Array.isArray(value)) return [...common, [], [...value].reverse(), Array(60).fill(value[0])];
  if (typeof value !== 'string') return common;
  const edited = [...common, mutateText(value, random)];
  if (/^\d{4}-.*Z$/.test(value)) return [...edited, ...TIMES];
  return [...edited, ...(/^[\da-f-]{36}$/.test(value) ? aFew(TEXTS) : TEXTS)];
}

const editsOf = (root, paths, random) =>
  paths.flatMap((path) => replacementsFor(valueAt(root, path), random).map((value) => ({ path, value })));

function brokenCursors(cursor, random) {
  const position = JSON.parse(Buffer.from(cursor, 'base64url'));
  return editsOf(position, pathsIn(position), random).map(({ path, value }) => ({
    path: ['query', 'cursor'],
    value: Buffer.from(toJson(replaceAt(position, path, value)) ?? '').toString('base64url'),
  }));
}

/** Spoilt copies of a valid call, as `{call, label}`: one input at a time, and then some with several at once. */
export function mutationsOf(call, random) {
  const fieldsOf = (part) => Object.keys(call[part] ?? {}).map((name) => [part, name]);
  const inUrl = [...fieldsOf('params'), ...fieldsOf('query')];
  const paths = [...inUrl, ...fieldsOf('form'), ...(call.body ? pathsIn(call.body, ['body']) : [])];
  const edits = [
    ...editsOf(call, paths, random),
    ...inUrl.map((path) => ({ path, value: pickFrom(BROKEN_ESCAPES, random) })),
    ...(call.query?.cursor ? brokenCursors(call.query.cursor, random) : []),
  ];
  const pairs = Array.from({ length: edits.length / 10 }, () => [
    pickFrom(edits, random),
    pickFrom(edits, random),
  ]);
  // Times are checked against each other, so one alone rarely gets far.
  const allTimes = TIMES.map((time) => edits.filter(({ value }) => value === time)).filter(
    ({ length }) => length > 1,
  );

  return [...edits.map((edit) => [edit]), ...pairs, ...allTimes].map((applied) => ({
    call: applied.reduce((spoilt, { path, value }) => replaceAt(spoilt, path, value), call),
    label: applied.map(({ path, value }) => `${path.join('.')}=${toJson(value)?.slice(0, 80)}`).join(' '),
  }));
}
