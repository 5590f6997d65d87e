import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/index.js';

export const DarkBlur = () => (
  <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.glass, backdropFilter: 'blur(16px)' }]} />
);
