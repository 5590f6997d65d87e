export const EMERGENCY_NUMBERS = { police: '110', ambulance: '119', general: '112' };

/** The close code of the `/push` socket when its token is no longer good. */
export const PUSH_UNAUTHORIZED = 4401;
