import { randomUUID } from 'node:crypto';
import { inTransaction } from '../lib/context.js';
import { idTaken, invalidField, notFound } from '../lib/errors.js';
import { readTimeCursor, toPage } from '../lib/paging.js';
import { alreadyReviewed } from '../lib/review.js';
import {
  decideReports,
  findLatestReportOf,
  findPendingReports,
  findReport,
  insertReport,
} from '../repositories/reports.js';
import { riderExists } from '../repositories/riders.js';
import { findVisibleStory } from '../repositories/stories.js';
import { findWatchedStory } from '../repositories/storyViews.js';
import { takeDownStory } from './stories.js';

// A block does not stop a report, or blocking one's victim would be a way to escape it.
async function findReportedRider({ db, clock }, user, { storyId, userId }) {
  if (!storyId) {
    if (!(await riderExists(db, userId))) throw notFound('rider');
    return userId;
  }
  const story =
    (await findWatchedStory(db, user.id, storyId)) ??
    (await findVisibleStory(db, user.id, storyId, clock.iso()));
  if (!story) throw notFound('Story');
  return story.userId;
}

async function addReport(ctx, user, id, input) {
  const { db, clock } = ctx;
  const { storyId = null, reason, note } = input;
  const userId = await findReportedRider(ctx, user, input);
  if (userId === user.id)
    throw invalidField(storyId ? 'storyId' : 'userId', 'invalid', 'You cannot report yourself');
  await insertReport(db, { id, reporterId: user.id, userId, storyId, reason, note, now: clock.iso() });
  return (await findReport(db, id)) ?? findLatestReportOf(db, user.id, storyId ?? userId);
}

export async function fileReport(ctx, user, { id = randomUUID(), ...input }) {
  const report = (await findReport(ctx.db, id)) ?? (await addReport(ctx, user, id, input));
  if (report.reporterId !== user.id) throw idTaken();
  return report;
}

export async function listPendingReports({ db, clock }, { cursor, limit }) {
  const rows = await findPendingReports(db, {
    now: clock.iso(),
    after: readTimeCursor(cursor),
    limit: limit + 1,
  });
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export const reviewReport = (ctx, id, status) =>
  inTransaction(ctx, async (ctx) => {
    const report = await findReport(ctx.db, id);
    if (!report) throw notFound('report');
    const isRemoval = status === 'removed';
    if (isRemoval && !report.storyId) throw invalidField('status', 'invalid', 'Only a Story can be removed');
    if (isRemoval) await takeDownStory(ctx, report.storyId);
    const decided = await decideReports(ctx.db, { id, status, storyId: isRemoval ? report.storyId : null });
    const own = decided.find((each) => each.id === id);
    if (!own) throw alreadyReviewed();
    return own;
  });
