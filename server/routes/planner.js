export const plannerHandlers = [];
