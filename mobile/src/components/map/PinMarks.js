import { inkOf, pinStrokes } from '@cyclist-safety/shared/map/looks';
import { repeatAt } from '@cyclist-safety/shared/map/pinBatches';
import { Platform } from 'react-native';
import { Path, Text } from 'react-native-svg';
import { colors } from '../../theme/index.js';

export const MAP_FONT = {
  fontFamily: Platform.select({ web: 'system-ui, sans-serif' }),
  fontSize: 12,
  textAnchor: 'middle',
};

/** One pin's look, drawn inside an `Svg` at each of `spots`. */
export const PinMarks = ({ pin, spots }) => (
  <>
    {pinStrokes(pin, colors.white).map(({ d, ...stroke }, layer) => (
      <Path key={layer} d={repeatAt(spots, d)} {...stroke} />
    ))}
    {(pin.text ? spots : []).map(({ x, y }, index) => (
      <Text key={index} x={x} y={y + 4.3} fill={inkOf(pin, colors.white)} fontWeight="800" {...MAP_FONT}>
        {pin.text}
      </Text>
    ))}
  </>
);
