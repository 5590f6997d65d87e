import { useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

const OUTLINES = {
  silver: 'M45 6Q50 3 55 6L86 24Q91 27 91 32V68Q91 73 86 76L55 94Q50 97 45 94L14 76Q9 73 9 68V32Q9 27 14 24Z',
  onyx: 'M50 5A45 45 0 1 1 50 95A45 45 0 1 1 50 5Z',
  gold: 'M50 7Q66 17 83 17V50Q83 79 50 94Q17 79 17 50V17Q34 17 50 7Z',
};
const LEAF = 'M0 0Q-6-8 0-16Q6-8 0 0Z';
const LEAF_PLACES = [
  [46, 95, -92],
  [35, 91, -78],
  [25, 84, -62],
  [18, 75, -48],
  [14, 64, -36],
  [12, 53, -24],
  [12, 42, -10],
];
const MIRRORED = 'translate(100 0) scale(-1 1)';

const shrunk = (scale) => `translate(${50 * (1 - scale)} ${50 * (1 - scale)}) scale(${scale})`;

const gradient = (id, shades) => (
  <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
    {shades.map((shade, index) => (
      <Stop key={index} offset={index / (shades.length - 1)} stopColor={shade} />
    ))}
  </LinearGradient>
);

const Laurel = (props) => (
  <G {...props}>
    {LEAF_PLACES.map(([x, y, degrees]) => (
      <Path key={y} d={LEAF} transform={`translate(${x} ${y}) rotate(${degrees})`} />
    ))}
  </G>
);

/** A hexagon, a disc or a laurelled shield, so that tiers differ by more than colour. */
export function Medal({ tier, metal, size }) {
  // A browser takes a gradient from the first drawing with its id, even one on a hidden screen.
  const id = useId();
  const outline = OUTLINES[tier];
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        {gradient(`${id}sheen`, metal.sheen)}
        {gradient(`${id}face`, metal.face)}
      </Defs>
      {tier === 'gold' && (
        <G fill={metal.sheen[1]}>
          <Laurel />
          <Laurel transform={MIRRORED} />
        </G>
      )}
      <Path d={outline} fill={`url(#${id}sheen)`} stroke={metal.sheen[1]} strokeWidth={0.6} />
      <Path d={outline} fill={`url(#${id}face)`} transform={shrunk(0.87)} />
      <Path
        d={outline}
        fill="none"
        stroke={metal.ink}
        strokeOpacity={0.25}
        strokeDasharray="4 3"
        transform={shrunk(0.79)}
      />
    </Svg>
  );
}
