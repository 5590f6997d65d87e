export { colors, tones } from './colors.js';
export { fonts, gutter, layout, radii, shadows } from './tokens.js';
