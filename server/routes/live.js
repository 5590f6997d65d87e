export const liveHandlers = [];
