export const box = (x, y, w, h) => ({
  x,
  y,
  w,
  h,
  right: x + w,
  bottom: y + h,
  cx: x + w / 2,
  cy: y + h / 2,
});

export const boxAround = (cx, cy, w, h = w) => box(cx - w / 2, cy - h / 2, w, h);

export const inset = ({ x, y, w, h }, across, down = across) =>
  box(x + across, y + down, w - 2 * across, h - 2 * down);

/** Among the sizes given to `rows` or `columns`, takes an equal share of the room that the others leave. */
export const REST = null;

function divide(start, length, sizes, gap) {
  const room = length - sizes.reduce((sum, size) => sum + size + gap, -gap);
  const share = room / sizes.filter((size) => size === REST).length;
  let next = start;
  return sizes.map((size) => {
    const part = [next, size ?? share];
    next += part[1] + gap;
    return part;
  });
}

export const rows = (area, heights, gap = 0) =>
  divide(area.y, area.h, heights, gap).map(([y, h]) => box(area.x, y, area.w, h));

export const columns = (area, widths, gap = 0) =>
  divide(area.x, area.w, widths, gap).map(([x, w]) => box(x, area.y, w, area.h));
