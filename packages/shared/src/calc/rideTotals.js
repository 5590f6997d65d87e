import { FULL_RIDE_M } from '../constants/social.js';

function countEndedBy(ends, time, among) {
  let [low, high] = [0, among];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (ends[middle] <= time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Gives `greatest(valueOf)`: the largest sum over rides of which no two overlap. A further ride can never
 * lower it, which is why badges do not depend on the order in which rides arrive.
 */
function sumsWithoutOverlap(rides) {
  const spans = rides
    .map((ride) => ({ ride, start: Date.parse(ride.startedAt), end: Date.parse(ride.endedAt) }))
    .sort((a, b) => a.end - b.end || a.start - b.start);
  const ends = spans.map(({ end }) => end);
  const earlierCounts = spans.map(({ start }, index) => countEndedBy(ends, start, index));
  return (valueOf) => {
    const best = [0];
    spans.forEach(({ ride }, index) =>
      best.push(Math.max(best[index], best[earlierCounts[index]] + Number(valueOf(ride)))),
    );
    return best.at(-1);
  };
}

export const isFullRide = (ride) => ride.distanceM >= FULL_RIDE_M;

/** A rider's totals. Their own recording and a co-rider's copy of the same outing count once. */
export function rideTotals(rides) {
  const greatest = sumsWithoutOverlap(rides);
  return {
    rideCount: greatest(() => 1),
    distanceM: greatest((ride) => ride.distanceM),
    movingSec: greatest((ride) => ride.movingSec),
    longestRideM: rides.reduce((longest, ride) => Math.max(longest, ride.distanceM), 0),
    fullRideCount: greatest(isFullRide),
    togetherCount: greatest((ride) => isFullRide(ride) && Boolean(ride.collabGroupId)),
  };
}
