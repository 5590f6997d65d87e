import { serverUrl } from './serverUrl.js';

export const openSocket = (path) => new WebSocket(serverUrl.replace(/^http/, 'ws') + path);
