/** Notes give kilometres to one decimal, and times as ISO 8601. */
export const toKm = (metres) => Math.round(metres / 100) / 10;
export const toIso = (time) => new Date(time).toISOString();
