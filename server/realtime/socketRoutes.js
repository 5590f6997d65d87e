import { liveSocket } from './liveSocket.js';
import { pushSocket } from './pushSocket.js';

/** Each is `{path, open(ctx, socket, params)}`, where `params` are the named groups of the `path` pattern. */
export const socketRoutes = [liveSocket, pushSocket];
