const WHITE = '#FFFFFF';

const palette = (night, main, pop, paper) => ({ night, main, pop, paper, white: WHITE });

/** The colour themes of exported pictures. Any light colour of one is legible on either of its dark ones. */
export const CARD_PALETTES = {
  cobalt: palette('#0A0F26', '#274DD3', '#DBFF4F', '#F5F2E9'),
  sunset: palette('#260B1C', '#B5290C', '#FFDD7A', '#FFF3E3'),
  forest: palette('#07190F', '#0A6440', '#F7EA6C', '#F1F4E6'),
  orchid: palette('#160A28', '#6727C6', '#FFC6E4', '#F9F2FA'),
  lagoon: palette('#03191F', '#006274', '#98FFDE', '#EDF6F3'),
  charcoal: palette('#0A0A0A', '#3A3C44', '#E4E4E8', '#F8F8FA'),
};
