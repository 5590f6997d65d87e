import { Marker, Polygon, Polyline, Yamap, YamapInstance } from 'react-native-yamap-plus';
import { reportFault } from '../lib/reportFault.js';

export { Marker, Polygon, Polyline, Yamap };

let starting = null;

/** Resolves to whether MapKit may be mounted: without a key that it has taken, its view crashes the app. */
export async function startMapKit(key) {
  try {
    await (starting ??= YamapInstance.init(key));
    return true;
  } catch (error) {
    starting = null;
    reportFault(error);
    return false;
  }
}
