export const routesHandlers = [];
