import LinearGradient from 'react-native-linear-gradient';
import { colors } from '../theme/index.js';

const STOPS = [`${colors.black}B8`, `${colors.black}85`, `${colors.black}00`];

/** Darkness that fades downward, to keep white text legible over any photo. */
export const Shade = ({ style }) => <LinearGradient colors={STOPS} style={style} />;
