export const followsHandlers = [];
