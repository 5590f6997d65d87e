/** A sorted copy of `ids` without repeats. */
export function distinctIds(ids) {
  const sorted = ids.slice().sort();
  let count = 0;
  for (let i = 0; i < sorted.length; i++) {
    if (i === 0 || sorted[i] !== sorted[count - 1]) sorted[count++] = sorted[i];
  }
  return sorted.subarray(0, count);
}

/**
 * Gives `find(id)`: its position in `sorted`, or -1. Each search widens from where the last one ended, since
 * an extract's ids mostly follow one another.
 */
export function createIdFinder(sorted) {
  const last = sorted.length - 1;
  let near = 0;
  return (id) => {
    let low = near;
    let high = near;
    for (let step = 1; low > 0 && sorted[low - 1] >= id; step *= 4) {
      high = low;
      low = Math.max(0, low - step);
    }
    for (let step = 1; high < last && sorted[high] < id; step *= 4) {
      low = high + 1;
      high = Math.min(last, high + step);
    }
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (sorted[middle] < id) low = middle + 1;
      else high = middle;
    }
    near = low;
    return sorted[low] === id ? low : -1;
  };
}
