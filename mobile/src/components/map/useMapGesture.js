import { fromScreen } from '@cyclist-safety/shared/map/camera';
import { useEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { answerTap } from './answerTap.js';

const SLOP_PX = 8;

/** Drag, pinch, tap and long-press as one gesture, which stays the same object while the map moves. */
export function useMapGesture(props) {
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });
  // Yandex may take over in the middle of a drag, whose end then never comes.
  useEffect(() => () => latest.current.view.hold(false), []);
  const canMove = Boolean(props.interactive);
  const canLongPress = Boolean(props.onLongPress);

  return useMemo(() => {
    let activeCount = 0;
    const listen = (gesture, listeners) =>
      Object.entries(listeners).reduce(
        (each, [name, listener]) => each[name](listener),
        gesture.runOnJS(true),
      );
    const moving = (gesture, onChange) =>
      listen(gesture.enabled(canMove), {
        onStart: () => latest.current.view.hold(++activeCount > 0),
        onChange: (event) => onChange(latest.current.view, event),
        onEnd: () => latest.current.view.hold(--activeCount > 0),
      });
    const pointAt = (spot) => fromScreen(latest.current.view.camera, latest.current.size, spot);

    return Gesture.Race(
      Gesture.Simultaneous(
        moving(Gesture.Pan().minDistance(SLOP_PX).averageTouches(true), (view, { changeX, changeY }) =>
          view.pan(changeX, changeY),
        ),
        moving(Gesture.Pinch(), (view, { scaleChange, focalX, focalY }) =>
          view.zoom(scaleChange || 1, { x: focalX, y: focalY }),
        ),
      ),
      listen(Gesture.LongPress().enabled(canLongPress), {
        onStart: (spot) => latest.current.onLongPress(pointAt(spot)),
      }),
      listen(Gesture.Tap().maxDistance(SLOP_PX), {
        onStart: (spot) => answerTap(pointAt(spot), latest.current),
      }),
    );
  }, [canMove, canLongPress]);
}
