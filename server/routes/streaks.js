export const streaksHandlers = [];
