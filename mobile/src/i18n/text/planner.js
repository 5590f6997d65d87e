export const id = {};

export const en = {};
