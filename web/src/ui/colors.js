/** For the map, whose frame cannot read the page's style sheet. */
export const colors = { accent: '#274DD3', sos: '#DC2626', stale: '#75777F' };
