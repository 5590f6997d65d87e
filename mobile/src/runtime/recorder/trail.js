import { haversineM } from '@cyclist-safety/shared/calc/geo';
import { simplifyLine } from '@cyclist-safety/shared/calc/simplify';

const POINTS_PER_PIECE = 60;
const TOLERANCE_M = 1;
const NEARBY_M = 2000;
const MOST_NEARBY_PIECES = 10;

/** Pieces that follow on from each other as one, since each line costs a map more than its points do. */
function joined(pieces) {
  const lines = [];
  for (const piece of pieces) {
    const line = lines.at(-1);
    const followsOn = line?.isGap === piece.isGap && line.points.at(-1) === piece.points[0];
    if (followsOn) line.points.push(...piece.points.slice(1));
    else lines.push({ ...piece, points: [...piece.points] });
  }
  return lines;
}

/** A growing track as lines `{id, points, isGap}`, of which only a short tail changes with each fix. */
export function createTrail({ points, gaps }) {
  const pieces = [];
  let nearby = [];
  let open = [];
  let [pointCount, gapCount] = [0, 0];

  function seal(line, isGap) {
    if (line.length > 1)
      pieces.push({ id: `trail-${pieces.length}`, points: simplifyLine(line, TOLERANCE_M), isGap });
  }

  function catchUp() {
    const countBefore = pieces.length;
    for (; pointCount < points.length; pointCount++) {
      const [previous, point] = [open.at(-1), points[pointCount]];
      const endsGap = gaps[gapCount]?.index === pointCount;
      const isBreak = endsGap || point.segment !== previous?.segment;
      if (isBreak || open.length === POINTS_PER_PIECE) {
        seal(open, false);
        open = isBreak ? [] : [previous];
      }
      if (endsGap) {
        seal([previous, point], true);
        gapCount++;
      }
      open.push(point);
    }
    if (pieces.length === countBefore) return;
    const isNear = (point) => haversineM(point, open.at(-1)) < NEARBY_M;
    nearby = joined(
      pieces
        .filter((piece) => isNear(piece.points[0]) || isNear(piece.points.at(-1)))
        .slice(-MOST_NEARBY_PIECES),
    );
  }

  function withTail(sealed, ahead) {
    const tail = [...open, ...ahead];
    return tail.length > 1 ? [...sealed, { id: 'trail-tail', points: tail, isGap: false }] : [...sealed];
  }

  return {
    /** What a map that follows the rider needs, led on through the fixes that the filter still holds. */
    around(heldFixes) {
      catchUp();
      const isJoined = open.length === 0 || heldFixes[0]?.segment === open[0].segment;
      return withTail(nearby, isJoined ? heldFixes : []);
    },
    whole() {
      catchUp();
      return withTail(joined(pieces), []);
    },
  };
}
