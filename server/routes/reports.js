export const reportsHandlers = [];
