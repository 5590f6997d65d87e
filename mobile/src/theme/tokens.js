export const gutter = 16;

export const radii = { field: 8, tile: 12, card: 16, sheet: 28, lead: 40, pill: 999 };

export const layout = { touchTarget: 48, tabBarHeight: 64, sosSize: 68, readableWidth: 720 };

const font = (fontSize, lineHeight, fontWeight, rest) => ({ fontSize, lineHeight, fontWeight, ...rest });
const FIGURES = { fontVariant: ['tabular-nums'], letterSpacing: -0.5 };

export const fonts = {
  hero: font(80, 88, '900', FIGURES),
  metric: font(36, 42, '800', FIGURES),
  figure: font(24, 30, '800', FIGURES),
  title: font(32, 38, '800', { letterSpacing: -0.5 }),
  heading: font(20, 26, '700'),
  strong: font(16, 22, '700'),
  body: font(16, 23, '400'),
  small: font(14, 20, '400'),
  smallStrong: font(14, 20, '600'),
  caption: font(12, 16, '500'),
  overline: font(12, 16, '700', { letterSpacing: 0.8, textTransform: 'uppercase' }),
};

export const shadows = {
  card: '0 2px 10px rgba(16, 24, 64, 0.05)',
  raised: '0 4px 16px rgba(0, 0, 0, 0.22)',
  accentGlow: '0 6px 18px rgba(39, 77, 211, 0.35)',
};
