import './src/device/polyfills.js';
// Other modules load when first used, but a press that starts the app is dropped unless its handler is there.
import './src/device/notifications.js';
import { registerRootComponent } from 'expo';
import { App } from './src/App.js';
import { core } from './src/core.js';
import { fetchPlaceTableAhead } from './src/device/placeTable.js';

// Started here and not by a component, because Android can run the app with no screen mounted.
core.start();
registerRootComponent(App);
fetchPlaceTableAhead();
