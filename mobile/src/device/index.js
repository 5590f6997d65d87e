// What the runtime may use of the phone. Tests pass `test/fakeDevice.js` in its place.
export { appState } from './appState.js';
export { clock } from './clock.js';
export { composeSms } from './composeSms.js';
export { files } from './files.js';
export { haptics } from './haptics.js';
export { http } from './http.js';
export { keychain } from './keychain.js';
export { location } from './location.js';
export { network } from './network.js';
export { notifications } from './notifications.js';
export { openSocket } from './openSocket.js';
export { openUrl } from './openUrl.js';
export { phoneLanguages } from './phoneLanguages.js';
export { photos } from './photos.js';
export { places } from './places.js';
export { serverUrl } from './serverUrl.js';
export { storage } from './storage.js';
