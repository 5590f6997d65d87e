import { inkOf, pinStrokes } from '@cyclist-safety/shared/map/looks';
import { repeatAt } from '@cyclist-safety/shared/map/pinBatches';
import { Platform } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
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

/** One pin by itself: the square of `boxPx` around it, drawn `size` wide. */
export const PinIcon = ({ pin, size, boxPx = size }) => (
  <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${boxPx} ${boxPx}`} style={{ flexShrink: 0 }}>
    <PinMarks pin={pin} spots={[{ x: boxPx / 2, y: boxPx / 2 }]} />
  </Svg>
);
