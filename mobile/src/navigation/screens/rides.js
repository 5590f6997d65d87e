export const ridesScreens = {};
