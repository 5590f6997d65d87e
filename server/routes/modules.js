export const modulesHandlers = [];
