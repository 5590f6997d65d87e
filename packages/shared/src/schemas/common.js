import { z } from 'zod';
import { isRegionCode } from '../constants/regions.js';
import { problem } from './problems.js';

export const id = z.guid('Must be a UUID').toLowerCase();

/** A field that may be left out, or sent as null, which is how many JSON libraries write a missing value. */
export const omissible = (schema) => schema.nullish().overwrite((value) => value ?? undefined);

export const idParams = z.object({ id });
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const language = z.enum(['id', 'en']);

const PLAIN_UTC = /\.\d{3}Z$/;
const NOT_A_TIME = 'Must be an ISO 8601 time with its zone, such as 2027-01-31T06:00:00+07:00';

export const timeOfAnyYear = z
  .string(NOT_A_TIME)
  // ISO 8601 may leave out the seconds, and Java does whenever they are zero.
  .overwrite((value) => value.replace(/(T\d\d:\d\d)([Z+-])/, '$1:00$2'))
  // `strftime` writes an offset with no colon.
  .overwrite((value) => value.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .check(z.iso.datetime({ offset: true, abort: true, error: NOT_A_TIME }));

/** Gives UTC to the millisecond, because PostgreSQL refuses some offsets and long fractions. */
export const timestamp = timeOfAnyYear
  .overwrite((value) => (PLAIN_UTC.test(value) ? value : new Date(value).toISOString()))
  .refine((value) => value >= '1970' && value < '2200', problem('invalid', 'Must lie between 1970 and 2200'));

export const regionCode = z
  .string()
  .trim()
  .refine(isRegionCode, problem('unknownRegion', 'Must be the two-digit code of a province, such as 31'));

// PostgreSQL cannot store NUL or half a surrogate pair, and direction overrides let a name disguise itself.
const UNPRINTABLE = /[^\P{Cc}\t\n]|[\ud800-\udfff\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const printable = (value) => value.normalize('NFC').replace(UNPRINTABLE, '');

/** One line of a person's text, tidied. Add `.min(1)` where it may not be empty. */
export const line = (maxLength) =>
  z
    .string()
    .overwrite((value) => printable(value).replace(/\s+/g, ' ').trim())
    .max(maxLength);

/** A person's text that keeps its line breaks. */
export const paragraphs = (maxLength) =>
  z
    .string()
    .overwrite((value) => printable(value).trim())
    .max(maxLength);

const DECIMAL = /^[+-]?\d+([.,]\d+)?$/;

/** A number that may arrive as text, from a query string or a form, with a decimal point or comma. */
export const typedNumber = (schema) =>
  z.preprocess(
    (value) =>
      typeof value === 'string' && DECIMAL.test(value.trim()) ? Number(value.replace(',', '.')) : value,
    schema,
  );

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: typedNumber(z.int().min(1).max(100)).default(30),
});

export const page = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const errorBody = z.object({ code: z.string(), message: z.string(), details: z.unknown().optional() });
