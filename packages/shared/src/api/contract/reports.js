import { z } from 'zod';
import { idParams, page, pageQuery } from '../../schemas/common.js';
import { queuedReport, report, reportInput } from '../../schemas/reports.js';
import { defineDomain, endpoint } from '../define.js';

export const reports = defineDomain('reports', {
  create: endpoint('POST /reports', {
    summary: 'Report a Story or a profile to the admins',
    body: reportInput,
    rateLimit: { count: 60, perSec: 3600 },
    response: report,
  }),
  queue: endpoint('GET /admin/reports', {
    summary: 'Reports that await a decision, oldest first',
    access: 'admin',
    query: pageQuery,
    response: page(queuedReport),
  }),
  review: endpoint('POST /admin/reports/:id/review', {
    summary: 'Dismiss a report, or remove its Story',
    access: 'admin',
    params: idParams,
    body: z.object({ status: z.enum(['dismissed', 'removed']) }),
    response: report,
  }),
});
