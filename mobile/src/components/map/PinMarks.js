import { pinStrokes, pinText } from '@cyclist-safety/shared/map/looks';
import { Platform } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

export const MAP_FONT = Platform.select({ web: '-apple-system, Segoe UI, Roboto, sans-serif' });

/** One pin's look, drawn inside an `Svg` at each of `spots`. */
export const PinMarks = ({ pin, spots }) => (
  <>
    {pinStrokes(pin, spots).map((stroke, layer) => (
      <Path key={layer} {...stroke} />
    ))}
    {(pin.text ? spots : []).map((spot, index) => (
      <Text key={index} fontFamily={MAP_FONT} {...pinText(pin, spot)}>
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
