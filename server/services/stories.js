import { randomUUID } from 'node:crypto';
import { ApiError } from '@cyclist-safety/shared/api/ApiError';
import { toIso } from '@cyclist-safety/shared/calc/units';
import { MAX_LIVE_STORIES, STORY_LIFE_MS } from '@cyclist-safety/shared/constants/stories';
import { id as uuid, timestamp } from '@cyclist-safety/shared/schemas/common';
import { z } from 'zod';
import { inTransaction } from '../lib/context.js';
import { idTaken, notFound } from '../lib/errors.js';
import { readCursor, readTimeCursor, toPage } from '../lib/paging.js';
import {
  countRunningStories,
  endStory,
  findAuthorId,
  findFeed,
  findVisibleStory,
  insertStory,
  lockAuthor,
} from '../repositories/stories.js';
import { findViewers, insertView } from '../repositories/storyViews.js';
import { attachMedia, releaseMedia } from './media.js';

const FEED_POSITION = z.tuple([timestamp, z.int32(), timestamp, uuid, timestamp, uuid]);

async function addStory(ctx, user, { id, mediaKey, caption }) {
  const createdAt = ctx.clock.iso();
  const expiresAt = toIso(Date.parse(createdAt) + STORY_LIFE_MS);
  if ((await countRunningStories(ctx.db, user.id, createdAt)) >= MAX_LIVE_STORIES) {
    throw new ApiError(
      409,
      'too_many_stories',
      `A rider can have at most ${MAX_LIVE_STORIES} Stories at once`,
      { limit: MAX_LIVE_STORIES },
    );
  }
  await attachMedia(ctx, user, mediaKey, 'story', id, { field: 'mediaKey', until: expiresAt });
  if (!(await insertStory(ctx.db, { id, userId: user.id, mediaKey, caption, createdAt, expiresAt })))
    throw idTaken();
}

export const createStory = (ctx, user, { id = randomUUID(), ...content }) =>
  inTransaction(ctx, async (ctx) => {
    await lockAuthor(ctx.db, user.id);
    const authorId = await findAuthorId(ctx.db, id);
    if (!authorId) await addStory(ctx, user, { id, ...content });
    else if (authorId !== user.id) throw idTaken();
    const story = await findVisibleStory(ctx.db, user.id, id, ctx.clock.iso());
    if (!story) throw new ApiError(410, 'story_ended', 'This Story was posted before, and has ended');
    return story;
  });

export async function readFeed(ctx, user, { cursor, limit }) {
  const now = ctx.clock.iso();
  const after = readCursor(cursor, FEED_POSITION);
  const asOf = after?.[0] ?? now;
  const rows = await findFeed(ctx.db, user.id, { now, after, limit: limit + 1 });
  const positionOf = (row) => [asOf, row.tier, row.latestAt, row.userId, row.createdAt, row.id];
  return { ...toPage(rows, limit, positionOf), serverTime: now };
}

async function requireVisible(ctx, user, id) {
  const story = await findVisibleStory(ctx.db, user.id, id, ctx.clock.iso());
  if (!story) throw notFound('Story');
  return story;
}

export async function markSeen(ctx, user, id) {
  await requireVisible(ctx, user, id);
  await insertView(ctx.db, { viewerId: user.id, storyId: id, now: ctx.clock.iso() });
}

export async function listViewers(ctx, user, id, { cursor, limit }) {
  if ((await requireVisible(ctx, user, id)).userId !== user.id) throw notFound('Story');
  const rows = await findViewers(ctx.db, user.id, id, {
    after: readTimeCursor(cursor),
    limit: limit + 1,
  });
  return toPage(rows, limit, (row) => [row.viewedAt, row.id]);
}

/** Ends a Story and its photo before their time, whoever's it is. */
export const takeDownStory = (ctx, id) =>
  inTransaction(ctx, async (ctx) => {
    await endStory(ctx.db, id, ctx.clock.iso());
    await releaseMedia(ctx, 'story', id);
  });

export async function deleteStory(ctx, user, id) {
  if ((await findAuthorId(ctx.db, id)) !== user.id) throw notFound('Story');
  await takeDownStory(ctx, id);
}
