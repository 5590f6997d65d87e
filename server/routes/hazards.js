export const hazardsHandlers = [];
