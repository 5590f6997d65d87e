export const sosScreens = {};
