/** The close codes by which our server says that it cannot serve a socket just now. */
export const CLOSED_FOR_NOW = { failed: 1011, restarting: 1012 };
