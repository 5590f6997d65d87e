/** The unbroken pieces of a line, which ends one wherever its points' `segment` changes. */
export function splitSegments(points) {
  const pieces = [];
  points.forEach((point, index) => {
    if (index === 0 || point.segment !== points[index - 1].segment) pieces.push([]);
    pieces[pieces.length - 1].push(point);
  });
  return pieces;
}

/** A track's pieces for drawing: `dashed` where a gap in the fixes left only a straight line, else `solid`. */
export function splitAtGaps(points, gaps = []) {
  const pieces = { solid: [], dashed: [] };
  let gapIndex = 0;
  for (const [first, ...rest] of splitSegments(points)) {
    let run = [first];
    for (const point of rest) {
      const previous = run[run.length - 1];
      while (gaps[gapIndex]?.endT < point.t) gapIndex++;
      if (gaps[gapIndex]?.startT <= previous.t) {
        pieces.solid.push(run);
        pieces.dashed.push([previous, point]);
        run = [];
      }
      run.push(point);
    }
    pieces.solid.push(run);
  }
  return { ...pieces, solid: pieces.solid.filter((piece) => piece.length > 1) };
}
