import { Marker, Polygon, Polyline, Yamap, YamapInstance } from 'react-native-yamap-plus';
import { reportFault } from '../lib/reportFault.js';

export { Marker, Polygon, Polyline, Yamap };

let starting = null;

async function start(key) {
  await YamapInstance.init(key);
  return true;
}

/** Resolves to whether MapKit may be mounted: without a key that it has taken, its view crashes the app. */
export const startMapKit = (key) => (starting ??= start(key).catch((error) => void reportFault(error)));
