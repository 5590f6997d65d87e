import { createContext, useContext } from 'react';

export const RiderContext = createContext(null);

/** The signed-in rider's managers, for screens to call. Their state is read from the store. */
export const useRider = () => useContext(RiderContext);
