import { clamp } from '../calc/clamp.js';
import { CHECKPOINT_STOP_MIN } from '../constants/events.js';
import { HOUR_MS, MINUTE_MS } from '../constants/time.js';

const STOP_MS = CHECKPOINT_STOP_MIN * MINUTE_MS;

/** A checkpoint this near an end is where the group meets or parts, and costs no time. */
const END_ZONE_M = 200;

/** When the group is where, at a steady pace with a stop at each of `stopsM`, which are in route order. */
export function createTimetable({ startTime, lengthM, paceKmh, stopsM }) {
  const msPerMetre = HOUR_MS / (paceKmh * 1000);
  const halts = stopsM.filter((atM) => atM > END_ZONE_M && atM < lengthM - END_ZONE_M);
  const timeAt = (atM) =>
    Math.round(startTime + atM * msPerMetre + halts.filter((halt) => halt < atM).length * STOP_MS);

  function distanceAt(time) {
    let ridingMs = time - startTime;
    for (const halt of halts) ridingMs -= clamp(ridingMs - halt * msPerMetre, 0, STOP_MS);
    return clamp(ridingMs / msPerMetre, 0, lengthM);
  }

  return { startTime, finishTime: timeAt(lengthM), timeAt, distanceAt };
}
