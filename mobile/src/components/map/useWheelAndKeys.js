/** A phone has neither. The browser's twin gives the ref that listens for them. */
export const useWheelAndKeys = () => null;
