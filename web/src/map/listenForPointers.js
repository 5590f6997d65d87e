function gripOf(spots) {
  const [first, second = first] = spots.values();
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    spread: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** Lets one pointer drag and two pinch. Returns the undoing. */
export function listenForPointers(element, { pan, zoom, hold }) {
  const spots = new Map();

  function track({ pointerId, clientX, clientY }) {
    const { left, top } = element.getBoundingClientRect();
    spots.set(pointerId, { x: clientX - left, y: clientY - top });
  }

  const listeners = Object.entries({
    pointerdown(event) {
      if (event.button !== 0) return;
      element.setPointerCapture(event.pointerId);
      track(event);
      hold(true);
    },
    pointermove(event) {
      if (!spots.has(event.pointerId)) return;
      const before = gripOf(spots);
      track(event);
      const after = gripOf(spots);
      pan(after.x - before.x, after.y - before.y);
      if (before.spread && after.spread) zoom(after.spread / before.spread, after);
    },
    lostpointercapture({ pointerId }) {
      spots.delete(pointerId);
      hold(spots.size > 0);
    },
  });

  for (const [name, listener] of listeners) element.addEventListener(name, listener);
  return () => {
    for (const [name, listener] of listeners) element.removeEventListener(name, listener);
    hold(false);
  };
}
