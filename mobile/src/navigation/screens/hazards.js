export const hazardsScreens = {};
