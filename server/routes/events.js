export const eventsHandlers = [];
