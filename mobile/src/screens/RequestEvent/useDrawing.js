import { pathLengthM } from '@cyclist-safety/shared/calc/geo';
import { decodePolyline, encodePolyline } from '@cyclist-safety/shared/calc/polyline';
import { measureRoute, nearestOnSegment, pointAt } from '@cyclist-safety/shared/calc/routeMeasure';
import { MAX_CHECKPOINTS } from '@cyclist-safety/shared/constants/events';
import { zoneOfRegion } from '@cyclist-safety/shared/constants/regions';
import { contract } from '@cyclist-safety/shared/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/index.js';
import { isRefusal } from '../../data/client.js';
import { useRider } from '../../data/hooks/useRider.js';
import { useUser } from '../../data/hooks/useUser.js';
import { newId } from '../../lib/newId.js';
import { withoutOvershoot } from './withoutOvershoot.js';

// A fingertip covers about this much of a map that shows a whole city.
const FARTHEST_TAP_M = 1500;

function shapeOf(marks) {
  const taps = marks.filter((mark) => !mark.isCheckpoint);
  const points = taps.flatMap(
    ({ leg, lat, lng }, index) => leg ?? (taps[index + 1]?.leg ? [] : { lat, lng }),
  );
  return {
    taps,
    points,
    polyline: encodePolyline(points),
    lengthM: pathLengthM(points),
    checkpoints: marks.filter((mark) => mark.isCheckpoint).sort((a, b) => a.atM - b.atM),
  };
}

function nearestOnRoute(points, point) {
  const route = measureRoute(points);
  const { atM, offM } = points
    .slice(1)
    .map((_, index) => nearestOnSegment(route, index, point))
    // Where the line doubles back, the part drawn last is meant.
    .reduce((best, each) => (each.offM <= best.offM + 1 ? each : best));
  return { ...pointAt(route, atM), atM, offM };
}

/** A route drawn by taps. Each leg is straight at first, and follows roads once the server has found some. */
export function useDrawing(firstMarks) {
  const { t } = useTranslation();
  const { api, device } = useRider();
  const { regionCode } = useUser();
  const [marks, setMarks] = useState(firstMarks);
  const shape = useMemo(() => shapeOf(marks), [marks]);

  function add(mark) {
    const id = newId();
    setMarks((old) => [...old, { ...mark, id }]);
    return (changes) =>
      setMarks((old) => old.map((each) => (each.id === id ? { ...each, ...changes } : each)));
  }

  async function extendTo(point) {
    const from = shape.taps.at(-1);
    const amend = add(point);
    if (!from) return amend({ regionCode: (await device.places.nearest(point))?.regionCode });
    const waypoints = [from.leg?.at(-1) ?? from, point].map(({ lat, lng }) => ({ lat, lng }));
    await api(contract.planner.directions, { body: { waypoints } }).then(
      ({ polyline }) => amend({ leg: withoutOvershoot(decodePolyline(polyline)) }),
      (error) => amend({ straightBecause: isRefusal(error) ? 'noRoad' : 'noAnswer' }),
    );
  }

  async function addCheckpoint(point) {
    if (shape.checkpoints.length >= MAX_CHECKPOINTS)
      return toast(t('problem.tooMany', { limit: MAX_CHECKPOINTS }));
    const nearest = shape.points.length > 1 && nearestOnRoute(shape.points, point);
    if (!nearest || nearest.offM > FARTHEST_TAP_M) return toast(t('problem.farFromRoute'));
    const amend = add({ ...nearest, isCheckpoint: true, name: t('events.draw.checkpoint') });
    const place = await device.places.nearestName(nearest);
    if (place) amend({ name: place.split(',')[0] });
  }

  return {
    ...shape,
    marks,
    zone: zoneOfRegion(shape.taps[0]?.regionCode ?? regionCode),
    extendTo,
    addCheckpoint,
    remove: (id) => setMarks((old) => old.filter((mark) => mark.id !== id)),
    undo: () => setMarks((old) => old.slice(0, -1)),
  };
}
