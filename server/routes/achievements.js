export const achievementsHandlers = [];
