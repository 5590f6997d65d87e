export const sosHandlers = [];
