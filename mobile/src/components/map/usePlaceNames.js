import { fromScreen, toScreen, zoomOf } from '@cyclist-safety/shared/map/camera';
import { withoutRank } from '@cyclist-safety/shared/places/placeTable';
import { regionOf } from '@cyclist-safety/shared/constants/regions';
import { useEffect, useState } from 'react';
import { places } from '../../device/places.js';

const SAMPLE_STEP_PX = 80;
const LETTER_PX = 7;
const ROW_PX = 44;
const NONE = [];

function nameAtZoom(place, zoom) {
  if (zoom >= 13.2) return place.village;
  if (zoom >= 11) return place.district;
  return zoom >= 7.5 ? withoutRank(place.regency) : regionOf(place.regionCode).name;
}

function samplePoints({ camera, size }) {
  // Fixed to the ground, so that the same names come back after a drag.
  const startOf = (centre, length) =>
    ((length / 2 - centre * camera.scale) % SAMPLE_STEP_PX) + SAMPLE_STEP_PX;
  const points = [];
  for (let y = startOf(camera.y, size.height); y < size.height; y += SAMPLE_STEP_PX)
    for (let x = startOf(camera.x, size.width); x < size.width; x += SAMPLE_STEP_PX)
      points.push(fromScreen(camera, size, { x, y }));
  return points;
}

async function namesOn(sheet) {
  const centresByName = new Map();
  for (const place of await Promise.all(samplePoints(sheet).map(places.nearest))) {
    const name = place && nameAtZoom(place, zoomOf(sheet.camera));
    if (name) centresByName.set(name, [...(centresByName.get(name) ?? []), place.centre]);
  }
  const names = [];
  for (const [name, centres] of [...centresByName].sort((a, b) => b[1].length - a[1].length)) {
    const mean = (axis) => centres.reduce((sum, centre) => sum + centre[axis], 0) / centres.length;
    const point = { lat: mean('lat'), lng: mean('lng') };
    const { x, y } = toScreen(sheet.camera, sheet.size, point);
    const crowds = (other) =>
      Math.abs(other.y - y) < ROW_PX &&
      Math.abs(other.x - x) < ((other.name.length + name.length) / 2 + 3) * LETTER_PX;
    if (!names.some(crowds)) names.push({ name, ...point, x, y });
  }
  return names;
}

/** Names from the phone's own table, so that a map with no tiles still says where it is. */
export function usePlaceNames(sheet, isWanted) {
  const [names, setNames] = useState(NONE);
  useEffect(() => {
    if (!isWanted) return;
    let isCurrent = true;
    namesOn(sheet).then(
      (found) => isCurrent && setNames(found),
      () => setNames(NONE),
    );
    return () => void (isCurrent = false);
  }, [sheet, isWanted]);
  return names;
}
