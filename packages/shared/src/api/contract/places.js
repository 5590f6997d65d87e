import { z } from 'zod';
import { latitude, longitude, typedNumber } from '../../schemas/common.js';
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
});
