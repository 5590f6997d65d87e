/** Kilometres to one decimal, as warnings give them. */
export const toKm = (metres) => Math.round(metres / 100) / 10;

export const toIso = (time) => new Date(time).toISOString();
