import { contract } from '@cyclist-safety/shared/contract';
import { createStory, deleteStory, listViewers, markSeen, readFeed } from '../services/stories.js';
import { handle } from './handle.js';

const { stories } = contract;

export const storiesHandlers = [
  handle(stories.create, (ctx, { user, body }) => createStory(ctx, user, body)),
  handle(stories.feed, (ctx, { user, query }) => readFeed(ctx, user, query)),
  handle(stories.remove, (ctx, { user, params }) => deleteStory(ctx, user, params.id)),
  handle(stories.view, (ctx, { user, params }) => markSeen(ctx, user, params.id)),
  handle(stories.viewers, (ctx, { user, params, query }) => listViewers(ctx, user, params.id, query)),
];
