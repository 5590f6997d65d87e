/** The middle value. Of two middle values it takes the lower, so that the result is one that was measured. */
export function median(values) {
  const rest = [...values];
  const middle = (rest.length - 1) >> 1;
  // Hoare's selection: sorting took most of the time that a long ride needs.
  for (let low = 0, high = rest.length - 1; low < high;) {
    const pivot = rest[middle];
    let left = low;
    let right = high;
    while (left <= right) {
      while (rest[left] < pivot) left++;
      while (rest[right] > pivot) right--;
      if (left > right) break;
      const swapped = rest[left];
      rest[left++] = rest[right];
      rest[right--] = swapped;
    }
    if (right < middle) low = left;
    if (left > middle) high = right;
  }
  return rest[middle];
}

export const medianPoint = (points) => ({
  lat: median(points.map(({ lat }) => lat)),
  lng: median(points.map(({ lng }) => lng)),
});

/** The `median` of the last `size` values, which are kept in order as they come. */
export function createRunningMedian(size) {
  const arrived = new Float64Array(size);
  const sorted = new Float64Array(size);
  let total = 0;
  const count = () => Math.min(total, size);

  return {
    count,
    median: () => sorted[(count() - 1) >> 1],
    clear: () => void (total = 0),
    add(value) {
      let hole = total < size ? total : sorted.indexOf(arrived[total % size]);
      arrived[total++ % size] = value;
      const last = count() - 1;
      for (; hole > 0 && sorted[hole - 1] > value; hole--) sorted[hole] = sorted[hole - 1];
      for (; hole < last && sorted[hole + 1] < value; hole++) sorted[hole] = sorted[hole + 1];
      sorted[hole] = value;
    },
  };
}
