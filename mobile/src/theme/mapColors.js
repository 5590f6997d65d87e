/** The map's own base, for when Yandex has no tiles to show. */
export const mapBases = {
  light: { ground: '#EEF1F5', fine: '#E6EAF0', bold: '#D8DEE8', name: '#5F6675' },
  dark: { ground: '#111318', fine: '#181B22', bold: '#242832', name: '#8B91A0' },
};
