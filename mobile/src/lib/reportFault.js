/** For a failure that the app survives. Only the message is logged: the rest can hold tokens or positions. */
export const reportFault = (error) => console.warn(`${error?.name}: ${error?.message}`);
