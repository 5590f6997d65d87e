import { contract } from '@cyclist-safety/shared/contract';
import { block, follow, removeFollower, unblock, unfollow } from '../services/follows.js';
import { listRiders, listTaggable, readRiderProfile, suggestRiders } from '../services/profiles.js';
import { searchRiders } from '../services/riderSearch.js';
import { handle } from './handle.js';

const { follows } = contract;

const handleChange = (endpoint, change) =>
  handle(endpoint, (ctx, { user, params }) => change(ctx, user, params.userId));

const handleList = (endpoint) =>
  handle(endpoint, (ctx, { user, params, query }) =>
    listRiders(ctx, user, { ...query, list: endpoint.name, ownerId: params?.id ?? user.id }),
  );

export const followsHandlers = [
  handle(follows.search, (ctx, { user, query }) => searchRiders(ctx, user, query)),
  handle(follows.profile, (ctx, { user, params }) => readRiderProfile(ctx, user, params.id)),
  handle(follows.taggable, (ctx, { user }) => listTaggable(ctx, user)),
  handle(follows.suggestions, (ctx, { user }) => suggestRiders(ctx, user)),
  handleList(follows.followers),
  handleList(follows.following),
  handleList(follows.blocked),
  handleChange(follows.follow, follow),
  handleChange(follows.unfollow, unfollow),
  handleChange(follows.removeFollower, removeFollower),
  handleChange(follows.block, block),
  handleChange(follows.unblock, unblock),
];
