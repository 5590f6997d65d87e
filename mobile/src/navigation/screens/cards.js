export const cardsScreens = {};
