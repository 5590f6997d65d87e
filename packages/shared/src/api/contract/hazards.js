import { z } from 'zod';
import { bboxQuery } from '../../schemas/bbox.js';
import { idParams, page, pageQuery, regionCode, typedNumber } from '../../schemas/common.js';
import { geometryInput } from '../../schemas/geometry.js';
import { hazard, hazardInput, hazardType } from '../../schemas/hazards.js';
import { reviewInput } from '../../schemas/review.js';
import { defineDomain, endpoint } from '../define.js';

const bodyLimitBytes = 256 * 1024;

export const hazards = defineDomain('hazards', {
  report: endpoint('POST /hazards', {
    summary: 'Report a hazard or a safe path, for an admin to review',
    body: hazardInput,
    bodyLimitBytes,
    response: hazard,
  }),
  list: endpoint('GET /hazards', {
    summary: "Approved hazards and the caller's own reports in a box, or else in a region, newest first",
    query: pageQuery.extend({
      bbox: bboxQuery.optional(),
      regionCode: regionCode.optional(),
      type: hazardType.optional(),
      limit: typedNumber(z.int().min(1).max(500)).default(100),
    }),
    response: page(hazard),
  }),
  count: endpoint('GET /hazards/count', {
    summary: "How many approved potholes and accident-prone zones a region has; by default the caller's",
    query: z.object({ regionCode: regionCode.optional() }),
    response: z.object({ count: z.int(), byType: z.record(hazardType, z.int()) }),
  }),
  get: endpoint('GET /hazards/:id', { summary: 'One hazard', params: idParams, response: hazard }),
  mine: endpoint('GET /me/hazards', {
    summary: "The caller's own reports with their outcomes, newest first",
    query: pageQuery,
    response: page(hazard),
  }),
  queue: endpoint('GET /admin/hazards', {
    summary: 'Reports that wait for review, oldest first',
    access: 'admin',
    query: pageQuery,
    response: page(hazard.extend({ reporterName: z.string().nullable() })),
  }),
  review: endpoint('POST /admin/hazards/:id/review', {
    summary: 'Approve a report, if need be with a wider geometry, or reject it with a reason',
    access: 'admin',
    params: idParams,
    body: reviewInput.safeExtend({ geometry: geometryInput.optional() }),
    bodyLimitBytes,
    rateLimit: null,
    response: hazard,
  }),
  retire: endpoint('POST /admin/hazards/:id/retire', {
    summary: 'Take an approved hazard off the map once it is mended',
    access: 'admin',
    params: idParams,
    response: hazard,
  }),
});
