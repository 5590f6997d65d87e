import { createHash } from 'node:crypto';
import { hideEnds } from '@cyclist-safety/shared/calc/hideEnds';
import { splitSegments } from '@cyclist-safety/shared/calc/segments';
import { summariseTrack } from '@cyclist-safety/shared/calc/track';
import { prepareRoute } from '../../mobile/src/components/drawing/route.js';
import { preparePace } from '../../mobile/src/components/rideCard/describeRide.js';

/** What the editor hands to `describeRide`, for fixes that belong to no account. The ends are hidden. */
export function contentOfTrack(fixes, details) {
  const track = summariseTrack(fixes);
  const timeOf = (index) => new Date((track.points.at(index) ?? fixes.at(index)).t).toISOString();
  const ride = {
    ...track,
    title: '',
    zoneLabel: 'WIB',
    startedAt: timeOf(0),
    endedAt: timeOf(-1),
    ...details,
  };
  // Only someone who has the whole track can work out this key, and it is the same on every run.
  const privacyKey = createHash('sha256').update(JSON.stringify(track.points)).digest('hex');
  const route = prepareRoute(splitSegments(hideEnds(ride.points, privacyKey)));
  return { ride, route, pace: preparePace(ride) };
}
