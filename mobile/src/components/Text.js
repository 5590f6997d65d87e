import { Text as NativeText } from 'react-native';
import { fonts } from '../theme/index.js';
import { useTone } from '../theme/Tone.js';

const HEADINGS = ['title', 'heading'];

/** `variant` names one of the theme's fonts. `color` names a colour of the tone, or is a colour itself. */
export function Text({ variant = 'body', color = 'text', center, style, ...props }) {
  const tone = useTone();
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      // Large type is legible already, and at twice its size no word would fit a line.
      maxFontSizeMultiplier={fonts[variant].fontSize >= 24 ? 1.2 : 2}
      style={[fonts[variant], { color: tone[color] ?? color }, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
