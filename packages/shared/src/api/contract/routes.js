import { z } from 'zod';
import { id, idParams, page, pageQuery } from '../../schemas/common.js';
import { slugParams } from '../../schemas/live.js';
import { guidedRoute, route, routeListing, routeNaming, sharedRoute } from '../../schemas/route.js';
import { ROUTE_BODY_LIMIT_BYTES, routeLine } from '../../schemas/routeLine.js';
import { defineDomain, endpoint } from '../define.js';

export const routes = defineDomain('routes', {
  create: endpoint('POST /routes', {
    summary: 'Save a route',
    body: routeNaming.extend({ id: id.nullish(), polyline: routeLine }),
    bodyLimitBytes: ROUTE_BODY_LIMIT_BYTES,
    response: route,
  }),
  list: endpoint('GET /routes', {
    summary: 'Own routes without their lines, newest first',
    query: pageQuery,
    response: page(routeListing),
  }),
  get: endpoint('GET /routes/:id', {
    summary: 'One own route with its turns and current warnings',
    params: idParams,
    response: guidedRoute,
  }),
  rename: endpoint('PATCH /routes/:id', {
    summary: 'Rename a route',
    params: idParams,
    body: routeNaming,
    response: route,
  }),
  remove: endpoint('DELETE /routes/:id', { summary: 'Delete a route and end its link', params: idParams }),
  share: endpoint('PUT /routes/:id/link', {
    summary: 'Give a route a public link, which hides its ends unless told otherwise',
    params: idParams,
    body: z.object({ showsEnds: z.boolean().default(false) }),
    response: route,
  }),
  revoke: endpoint('DELETE /routes/:id/link', { summary: 'End a route’s link for good', params: idParams }),
  view: endpoint('GET /shared-routes/:slug', {
    summary: 'What a route’s link shows',
    access: 'public',
    params: slugParams,
    rateLimit: { count: 600, perSec: 60 },
    response: sharedRoute,
  }),
});
