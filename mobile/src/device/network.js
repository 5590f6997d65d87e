import NetInfo from '@react-native-community/netinfo';

// Left on, the library would poll a Google address. Our own calls tell whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` at first and on each change, and returns the function that stops it. */
  watch: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
