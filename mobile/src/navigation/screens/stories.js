export const storiesScreens = {};
