import { useEffect, useRef, useState } from 'react';
import { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { clock } from '../../device/clock.js';
import { HOLD_MS, readGesture } from './gestures.js';

const SETTLE = { duration: 220 };
const SHRINK_PER_PX = 1 / 1500;
const ENTERS_FROM = { nextAuthor: 1, previousAuthor: -1 };

/** Taps, holds and swipes on a Story. `actions` has a function for each answer of `readGesture`. */
export function useStoryTouch(actions) {
  const [phase, setPhase] = useState('idle');
  const start = useRef(null);
  const width = useRef(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  useEffect(
    () => (phase === 'touching' ? clock.after(HOLD_MS, () => setPhase('holding')) : undefined),
    [phase],
  );

  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.value }, { translateY: y.value }, { scale: 1 - y.value * SHRINK_PER_PX }],
  }));

  const measure = ({ nativeEvent: { pageX, pageY, timestamp } }) => ({
    dx: pageX - start.current.pageX,
    dy: pageY - start.current.pageY,
    heldMs: timestamp - start.current.timestamp,
    xShare: start.current.locationX / width.current,
  });

  function finish(gesture) {
    const side = ENTERS_FROM[gesture];
    x.value = side
      ? withSequence(withTiming((side * width.current) / 2, { duration: 0 }), withTiming(0, SETTLE))
      : withTiming(0, SETTLE);
    if (gesture !== 'close') y.value = withTiming(0, SETTLE);
    setPhase('idle');
    if (gesture) actions[gesture]();
  }

  const handlers = {
    onLayout: ({ nativeEvent }) => (width.current = nativeEvent.layout.width),
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX, timestamp } }) {
      start.current = { pageX, pageY, locationX, timestamp };
      setPhase('touching');
    },
    onResponderMove(event) {
      const { dx, dy } = measure(event);
      const isSideways = Math.abs(dx) > Math.abs(dy);
      x.value = isSideways ? dx : 0;
      y.value = isSideways ? 0 : Math.max(0, dy);
    },
    onResponderRelease: (event) => finish(readGesture(measure(event))),
    onResponderTerminate: () => finish(null),
  };

  return { handlers, dragStyle, isTouching: phase !== 'idle', isHolding: phase === 'holding' };
}
