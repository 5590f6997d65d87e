import { z } from 'zod';
import { problem } from './problems.js';

const isBox = ([west, south, east, north, ...rest]) =>
  rest.length === 0 &&
  west >= -180 &&
  west <= east &&
  east <= 180 &&
  south >= -90 &&
  south <= north &&
  north <= 90;

/** `west,south,east,north` from a query string, as four numbers. */
export const bboxQuery = z
  .string()
  .max(200)
  .transform((text) => text.split(',').map((part) => (part.trim() ? Number(part) : NaN)))
  .refine(
    isBox,
    problem('invalid', 'Must be west,south,east,north in degrees, such as 106.7,-6.3,106.9,-6.1'),
  );
