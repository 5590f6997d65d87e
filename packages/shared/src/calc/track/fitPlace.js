import { secondsBetween } from '../fix.js';
import { METRES_PER_DEGREE, squeezeAt } from '../geo.js';

const CORNER_SCATTERS = 4;

/**
 * The least-squares fit of a steady motion plus a bend, which grows with the square of the time from the middle fix,
 * or for a corner with the time itself. Gives where that puts the fix, and by how many square metres the bend fits
 * better than a straight line. It is one loop over plain sums, because it runs twice for every fix of a ride.
 */
function fitBend(fixes, index, reach, isCorner) {
  const fix = fixes[index];
  const eastScale = METRES_PER_DEGREE * squeezeAt(fix.lat);
  // The sums of time, bend, metres east and metres north, and of their products.
  const sum = { t: 0, b: 0, e: 0, n: 0, tt: 0, tb: 0, bb: 0, te: 0, be: 0, tn: 0, bn: 0 };
  for (let i = index - reach; i <= index + reach; i++) {
    const t = secondsBetween(fix, fixes[i]);
    const b = isCorner ? Math.abs(t) : t * t;
    const e = (fixes[i].lng - fix.lng) * eastScale;
    const n = (fixes[i].lat - fix.lat) * METRES_PER_DEGREE;
    sum.t += t;
    sum.b += b;
    sum.e += e;
    sum.n += n;
    sum.tt += t * t;
    sum.tb += t * b;
    sum.bb += b * b;
    sum.te += t * e;
    sum.be += b * e;
    sum.tn += t * n;
    sum.bn += b * n;
  }
  const count = 2 * reach + 1;
  const timeSpread = sum.tt - (sum.t * sum.t) / count;
  const lean = (sum.tb - (sum.t * sum.b) / count) / timeSpread;
  // What is left of the bend once the part that a steady motion explains is taken out.
  const bendSpread = sum.bb - (sum.b * sum.b) / count - lean * lean * timeSpread;

  function fitAxis(metres, withTime, withBend) {
    const trend = withTime - (sum.t * metres) / count;
    const depth = (withBend - (sum.b * metres) / count - lean * trend) / bendSpread;
    const speed = trend / timeSpread - lean * depth;
    return { depth, shiftM: (metres - speed * sum.t - depth * sum.b) / count };
  }

  const east = fitAxis(sum.e, sum.te, sum.be);
  const north = fitAxis(sum.n, sum.tn, sum.bn);
  const gainM2 = (east.depth ** 2 + north.depth ** 2) * bendSpread;
  return { eastM: east.shiftM, northM: north.shiftM, gainM2 };
}

/**
 * How far east and north `fixes[index]` belongs, going by `reach` fixes on each side. Unlike an average, a parabola
 * does not cut bends. It would cut a sharp corner, which two straight legs fit better.
 */
export function fitPlace(fixes, index, reach, scatterM) {
  const arc = fitBend(fixes, index, reach, false);
  const corner = fitBend(fixes, index, reach, true);
  return corner.gainM2 > Math.max(arc.gainM2, (CORNER_SCATTERS * scatterM) ** 2) ? corner : arc;
}
