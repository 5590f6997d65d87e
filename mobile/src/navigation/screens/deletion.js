export const deletionScreens = {};
