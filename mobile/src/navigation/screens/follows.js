export const followsScreens = {};
