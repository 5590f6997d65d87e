import WebSocket from 'ws';

/** A `device.openSocket` to a test server. Its sockets die with the phone's `network`. */
export const createFakeSockets = (serverUrl, network) => (path) => {
  if (!serverUrl || !network.isOn()) {
    const refused = { close() {} };
    queueMicrotask(() => refused.onerror());
    return refused;
  }
  const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + path);
  return socket.once(
    'close',
    network.watch((isOnline) => isOnline || socket.terminate()),
  );
};
