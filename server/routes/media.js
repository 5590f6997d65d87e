export const mediaHandlers = [];
