import { z } from 'zod';
import { latitude, longitude, page, regionCode, typedNumber } from '../../schemas/common.js';
import { defineDomain, endpoint } from '../define.js';

export const places = defineDomain('places', {
  reverse: endpoint('GET /places/reverse', {
    summary: 'The nearest village with its province and time zone; 404 outside Indonesia',
    query: z.object({ lat: typedNumber(latitude), lng: typedNumber(longitude) }),
    response: z.object({
      name: z.string(),
      village: z.string(),
      district: z.string(),
      regency: z.string(),
      regionCode: z.string(),
      timeZone: z.string(),
      distanceM: z.number(),
    }),
  }),
  search: endpoint('GET /places/search', {
    summary:
      "The 20 best matches among provinces, regencies, districts and villages, favouring one region; by default the caller's",
    query: z.object({
      q: z.string().max(200),
      regionCode: z.preprocess((code) => code || undefined, regionCode.optional()).optional(),
    }),
    response: page(
      z.object({
        name: z.string(),
        kind: z.enum(['province', 'city', 'regency', 'district', 'village']),
        within: z.string(),
        lat: latitude,
        lng: longitude,
        regionCode: z.string(),
      }),
    ),
  }),
});
