import { contract } from '@cyclist-safety/shared/contract';
import {
  listRoutes,
  readRoute,
  removeRoute,
  renameRoute,
  revokeRouteLink,
  saveRoute,
  shareRoute,
  viewSharedRoute,
} from '../services/savedRoutes.js';
import { handle } from './handle.js';

const { routes } = contract;

export const routesHandlers = [
  handle(routes.create, (ctx, { user, body }) => saveRoute(ctx, user, body)),
  handle(routes.list, (ctx, { user, query }) => listRoutes(ctx, user, query)),
  handle(routes.get, (ctx, { user, params }) => readRoute(ctx, user, params.id)),
  handle(routes.rename, (ctx, { user, params, body }) => renameRoute(ctx, user, params.id, body.name)),
  handle(routes.remove, (ctx, { user, params }) => removeRoute(ctx, user, params.id)),
  handle(routes.share, (ctx, { user, params, body }) => shareRoute(ctx, user, params.id, body.showsEnds)),
  handle(routes.revoke, (ctx, { user, params }) => revokeRouteLink(ctx, user, params.id)),
  handle(routes.view, (ctx, { params }) => viewSharedRoute(ctx, params.slug)),
];
