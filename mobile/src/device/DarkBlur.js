import { BlurView } from '@react-native-community/blur';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '../theme/index.js';

// Android's blur redraws what lies under it on every frame, which costs too much battery over a map.
export const DarkBlur = () => (
  <>
    {Platform.OS === 'ios' && <BlurView blurType="dark" blurAmount={16} style={StyleSheet.absoluteFill} />}
    <View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: Platform.OS === 'ios' ? colors.glass : colors.charcoal },
      ]}
    />
  </>
);
