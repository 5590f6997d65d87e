export const deletionHandlers = [];
