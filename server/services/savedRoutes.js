import { randomUUID } from 'node:crypto';
import { pathLengthM } from '@cyclist-safety/shared/calc/geo';
import { hideEnds } from '@cyclist-safety/shared/calc/hideEnds';
import { decodePolyline, encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { splitSegments } from '@cyclist-safety/shared/calc/segments';
import { idTaken, notFound } from '../lib/errors.js';
import { readTimeCursor, toPage } from '../lib/paging.js';
import { newSlug } from '../lib/slug.js';
import {
  clearRouteLink,
  deleteRoute,
  findRoute,
  findRoutes,
  findSharedRoute,
  insertRoute,
  setRouteLink,
  setRouteName,
} from '../repositories/savedRoutes.js';
import { describeRoute } from './roads.js';
import { hazardsAlong, hazardsAlongPieces } from './routeHazards.js';

// Each lap past the start makes a piece.
const MOST_PIECES = 1000;

function found(route) {
  if (!route) throw notFound('route');
  return route;
}

const withUrl = ({ config }, route) => ({
  ...found(route),
  shareUrl: route.shareSlug && `${config.publicUrl}/r/${route.shareSlug}`,
});

export async function saveRoute(ctx, user, input) {
  const id = input.id ?? randomUUID();
  const lengthM = Math.round(pathLengthM(decodePolyline(input.polyline)));
  await insertRoute(ctx.db, { ...input, id, lengthM, ownerId: user.id, createdAt: ctx.clock.iso() });
  const route = await findRoute(ctx.db, user.id, id);
  if (!route) throw idTaken();
  return withUrl(ctx, route);
}

export async function listRoutes(ctx, user, { cursor, limit }) {
  const routes = await findRoutes(ctx.db, user.id, readTimeCursor(cursor), limit + 1);
  return toPage(
    routes.map((route) => withUrl(ctx, route)),
    limit,
    (route) => [route.createdAt, route.id],
  );
}

export async function readRoute(ctx, user, id) {
  const route = withUrl(ctx, await findRoute(ctx.db, user.id, id));
  const points = decodePolyline(route.polyline);
  const [{ turns }, warnings] = await Promise.all([describeRoute(ctx, points), hazardsAlong(ctx, points)]);
  return { ...route, turns, warnings };
}

export const renameRoute = async (ctx, user, id, name) =>
  withUrl(ctx, await setRouteName(ctx.db, user.id, id, name));

export const removeRoute = async (ctx, user, id) => found(await deleteRoute(ctx.db, user.id, id));

export const shareRoute = async (ctx, user, id, showsEnds) =>
  withUrl(ctx, await setRouteLink(ctx.db, user.id, id, newSlug(), showsEnds));

export const revokeRouteLink = async (ctx, user, id) => found(await clearRouteLink(ctx.db, user.id, id));

// Kilometres count only what is shown: counted from the true start, they would tell how far off it lies.
export async function viewSharedRoute(ctx, slug) {
  const { name, lengthM, showsEnds, polyline, privacyKey } = found(await findSharedRoute(ctx.db, slug));
  const points = decodePolyline(polyline);
  const pieces = splitSegments(showsEnds ? points : hideEnds(points, privacyKey)).slice(0, MOST_PIECES);
  return {
    name,
    lengthM,
    showsEnds,
    polylines: pieces.map(encodePolyline),
    warnings: await hazardsAlongPieces(ctx, pieces),
  };
}
