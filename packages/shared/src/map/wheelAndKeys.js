import { wheelFactor } from './camera.js';

const KEY_STEP_PX = 80;
const KEY_MOVES = {
  ArrowLeft: ({ pan }) => pan(KEY_STEP_PX, 0),
  ArrowRight: ({ pan }) => pan(-KEY_STEP_PX, 0),
  ArrowUp: ({ pan }) => pan(0, KEY_STEP_PX),
  ArrowDown: ({ pan }) => pan(0, -KEY_STEP_PX),
  '+': ({ zoom }) => zoom(2),
  '-': ({ zoom }) => zoom(0.5),
};

/** Lets a desk's wheel and keyboard work `moves.pan` and `moves.zoom` on a DOM element. Returns the undoing. */
export function listenForWheelAndKeys(element, moves) {
  function onWheel(event) {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    moves.zoom(wheelFactor(event), { x: event.clientX - left, y: event.clientY - top });
  }

  function onKey(event) {
    if (!KEY_MOVES[event.key] || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    KEY_MOVES[event.key](moves);
  }

  element.tabIndex = 0;
  element.addEventListener('wheel', onWheel, { passive: false });
  element.addEventListener('keydown', onKey);
  return () => {
    element.removeEventListener('wheel', onWheel);
    element.removeEventListener('keydown', onKey);
  };
}
