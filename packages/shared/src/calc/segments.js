/** The unbroken pieces of a line, which ends one wherever its points' `segment` changes. */
export function splitSegments(points) {
  const pieces = [];
  points.forEach((point, index) => {
    if (index === 0 || point.segment !== points[index - 1].segment) pieces.push([]);
    pieces[pieces.length - 1].push(point);
  });
  return pieces;
}
