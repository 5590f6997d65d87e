import { createContext, useContext } from 'react';
import { tones } from './colors.js';

const ToneContext = createContext(tones.light);

/** Makes everything inside it light or dark. */
export const Tone = ({ dark, children }) => (
  <ToneContext value={dark ? tones.dark : tones.light}>{children}</ToneContext>
);

export const useTone = () => useContext(ToneContext);
