import { contract } from '@cyclist-safety/shared/contract';
import { fileReport, listPendingReports, reviewReport } from '../services/reports.js';
import { handle } from './handle.js';

const { reports } = contract;

export const reportsHandlers = [
  handle(reports.create, (ctx, { user, body }) => fileReport(ctx, user, body)),
  handle(reports.queue, (ctx, { query }) => listPendingReports(ctx, query)),
  handle(reports.review, (ctx, { params, body }) => reviewReport(ctx, params.id, body.status)),
];
