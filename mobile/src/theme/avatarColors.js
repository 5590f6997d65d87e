/** Grounds for white initials. None is red, which is kept for danger. */
export const avatarColors = [
  '#274DD3',
  '#0F766E',
  '#7C3AED',
  '#B45309',
  '#0369A1',
  '#A21CAF',
  '#3F6212',
  '#475569',
];
