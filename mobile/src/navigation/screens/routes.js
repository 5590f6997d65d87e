export const routesScreens = {};
