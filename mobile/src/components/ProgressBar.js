import { clamp } from '@cyclist-safety/shared/calc/clamp';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme/index.js';
import { useTone } from '../theme/Tone.js';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share, height = 8, style }) {
  const tone = useTone();
  const percent = Math.round(clamp(share, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: tone.border }, style]}
    >
      <View style={[styles.track, { height, width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: radii.pill, overflow: 'hidden' } });
