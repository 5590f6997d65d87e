export const placesHandlers = [];
