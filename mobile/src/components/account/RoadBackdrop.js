import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import Svg, { Path } from 'react-native-svg';
import { colors, tones } from '../../theme/index.js';

const ROAD = 'M430 10C300 20 250 70 320 110S380 190 230 215 -10 250 -40 330';

/** A road winding through the dusk, behind sign-in and onboarding. */
export const RoadBackdrop = () => (
  <View aria-hidden style={styles.backdrop}>
    <LinearGradient colors={[tones.dark.accentTint, colors.black]} style={StyleSheet.absoluteFill} />
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="0 0 400 360"
      preserveAspectRatio="none"
    >
      <Path d={ROAD} fill="none" stroke={colors.accent} strokeOpacity={0.16} strokeWidth={46} />
      <Path
        d={ROAD}
        fill="none"
        stroke={colors.white}
        strokeOpacity={0.1}
        strokeWidth={2}
        strokeDasharray="12 14"
      />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 360, pointerEvents: 'none' },
});
