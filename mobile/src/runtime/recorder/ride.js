import { isPrecise, KMH_PER_MS, secondsBetween, speedBetween } from '@cyclist-safety/shared/calc/fix';
import { haversineM } from '@cyclist-safety/shared/calc/geo';
import { median } from '@cyclist-safety/shared/calc/median';
import { packTrack, unpackTrack } from '@cyclist-safety/shared/calc/packedTrack';
import { createTrack } from '@cyclist-safety/shared/calc/track';
import { SECOND_MS } from '@cyclist-safety/shared/constants/time';
import { createSteadyClock } from './steadyClock.js';
import { createTrail } from './trail.js';

const SIGNAL_LOST_MS = 10_000;
const HELD_FIXES = 18;
const SPEED_SPAN_FIXES = 4;

// Rounded as for storage and upload, so that the phone and the server filter the very same numbers.
const rounded = (fix) => unpackTrack(packTrack([fix]))[0];

/** Browsers report no speed, and Android reports an unknown one as 0. */
function currentSpeedMs(recent) {
  if (recent.at(-1).speedMs > 0) return recent.at(-1).speedMs;
  const speeds = recent.slice(SPEED_SPAN_FIXES).map((fix, index) => {
    const from = recent[index];
    return haversineM(from, fix) > (fix.accuracyM ?? 0) ? speedBetween(from, fix) : 0;
  });
  return median(speeds.slice(-3)) ?? 0;
}

/** One ride in memory. `header` and `fixes` are what is stored, and everything else follows from them. */
export function createRide(phoneClock, { header, fixes }) {
  const clock = createSteadyClock(phoneClock, Math.max(header.endedAt, fixes.at(-1)?.t ?? 0));
  const track = createTrack();
  const trail = createTrail(track);
  let recent = [];
  let resumedAt = Infinity;
  let heardAt = -Infinity;
  let shownM = 0;
  fixes.forEach(track.add);
  track.end();

  function countTime() {
    if (header.status !== 'recording') return;
    const now = clock.now();
    header.elapsedMs += now - header.endedAt;
    header.endedAt = now;
  }

  const heldFixes = () => recent.filter((fix) => !(fix.t < track.points.at(-1)?.t));

  /** The filter runs some seconds behind, and the odometer should not. */
  function heldM(speedMs) {
    const held = heldFixes();
    if (held.length < 2) return 0;
    return Math.min(haversineM(held[0], held.at(-1)), speedMs * secondsBetween(held[0], held.at(-1)));
  }

  function signal() {
    const isFresh = (time) => clock.now() - time < SIGNAL_LOST_MS;
    if (isFresh(recent.at(-1)?.t)) return 'good';
    if (isFresh(resumedAt)) return 'searching';
    return isFresh(heardAt) ? 'weak' : 'none';
  }

  return {
    header,
    fixes,
    gaps: track.gaps,
    summary: () => ({ points: track.points, gaps: track.gaps, ...track.figures() }),
    countTime,
    resume() {
      resumedAt = clock.now();
      Object.assign(header, {
        status: 'recording',
        wasInterrupted: false,
        endedAt: resumedAt,
        segment: header.segment + 1,
      });
    },
    halt(status) {
      countTime();
      track.end();
      header.status = status;
      [recent, heardAt, shownM] = [[], -Infinity, 0];
    },
    /** Returns the fix as it was recorded, or null if it was of no use. */
    add(reported) {
      const fix = rounded({ ...clock.stamp(reported), segment: header.segment });
      if (fix.t < resumedAt) return null;
      heardAt = fix.t;
      if (!isPrecise(reported) || !track.add(fix)) return null;
      fixes.push(fix);
      if (recent.push(fix) > HELD_FIXES) recent.shift();
      return fix;
    },
    trail: () => (header.status === 'recording' ? trail.around(heldFixes()) : trail.whole()),
    readout() {
      const { elapsedMs, endedAt, segment, ...facts } = header;
      const figures = track.figures();
      const speedMs = signal() === 'good' ? currentSpeedMs(recent) : null;
      shownM = Math.max(shownM, figures.distanceM + Math.round(heldM(speedMs ?? 0)));
      return {
        ...facts,
        ...figures,
        distanceM: shownM,
        elapsedSec: Math.round(elapsedMs / SECOND_MS),
        speedKmh: speedMs && speedMs * KMH_PER_MS,
        signal: signal(),
        position: fixes.at(-1) ?? null,
      };
    },
  };
}
