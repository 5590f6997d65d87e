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
