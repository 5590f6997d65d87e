export const achievementsScreens = {};
