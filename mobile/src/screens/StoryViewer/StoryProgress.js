import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Row } from '../../components/index.js';
import { clock } from '../../device/clock.js';
import { colors, radii } from '../../theme/index.js';

const LOOKING_MS = 5000;
const READING_MS_PER_CHARACTER = 40;
const MANY_BARS = 30;

function RunningFill({ durationMs, isPlaying, onDone }) {
  const playedMs = useRef(0);
  const share = useSharedValue(0);
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    if (!isPlaying) return;
    const resumedAt = clock.now();
    const leftMs = Math.max(0, durationMs - playedMs.current);
    // The bar tells the time left, so it moves even where motion is reduced.
    share.value = withTiming(1, {
      duration: leftMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
    const cancel = clock.after(leftMs, () => finish());
    return () => {
      cancel();
      playedMs.current += clock.now() - resumedAt;
      share.value = Math.min(1, playedMs.current / durationMs);
    };
  }, [isPlaying, durationMs, share]);

  const filling = useAnimatedStyle(() => ({ transform: [{ scaleX: share.value }] }));
  return <Animated.View style={[styles.fill, filling]} />;
}

/** A bar for each of an author's Stories. It also keeps the current one's time, and calls `onDone` at its end. */
export function StoryProgress({ place: { ring, index, story }, ...timing }) {
  const { t } = useTranslation();
  const total = ring.stories.length;
  const durationMs = LOOKING_MS + story.caption.length * READING_MS_PER_CHARACTER;
  return (
    <Row
      gap={total > MANY_BARS ? 1 : 4}
      accessible
      role="img"
      aria-label={t('stories.position', { number: index + 1, total })}
    >
      {ring.stories.map(({ id }, at) => (
        <View key={id} style={styles.bar}>
          <View style={[styles.fill, at >= index && styles.unplayed]} />
          {at === index && <RunningFill durationMs={durationMs} {...timing} />}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: 3, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { position: 'absolute', inset: 0, backgroundColor: colors.white, transformOrigin: 'left' },
  unplayed: { opacity: 0.35 },
});
