import { z } from 'zod';
import { HAZARD_TYPES } from '../constants/hazards.js';
import { id, omissible, paragraphs, timestamp } from './common.js';
import { geometryInput, storedGeometry } from './geometry.js';
import { mediaKey } from './media.js';

export const hazardType = z.enum(HAZARD_TYPES);

export const hazardInput = z.object({
  id: omissible(id),
  type: hazardType,
  geometry: geometryInput,
  note: paragraphs(1000).nullish(),
  photoKey: mediaKey.nullish(),
});

export const hazard = z.object({
  id,
  // Null for everyone but the reporter and admins.
  reporterId: id.nullable(),
  type: hazardType,
  geometry: storedGeometry,
  note: z.string(),
  photoKey: z.string().nullable(),
  status: z.enum(['pending', 'approved', 'rejected', 'retired']),
  rejectReason: z.string().nullable(),
  regionCode: z.string(),
  place: z.string(),
  createdAt: timestamp,
  reviewedAt: timestamp.nullable(),
});
