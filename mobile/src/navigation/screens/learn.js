export const learnScreens = {};
