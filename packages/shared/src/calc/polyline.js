import codec from '@mapbox/polyline';

export const encodePolyline = (points) => codec.encode(points.map(({ lat, lng }) => [lat, lng]));
export const decodePolyline = (encoded) => codec.decode(encoded).map(([lat, lng]) => ({ lat, lng }));
