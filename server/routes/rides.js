export const ridesHandlers = [];
