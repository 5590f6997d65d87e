import { useEffect, useState } from 'react';
import { clock } from '../device/clock.js';

/** `value` once it has stopped changing, for searching as the rider types. */
export function useSettled(value, delayMs = 250) {
  const [settled, setSettled] = useState(value);
  useEffect(() => clock.after(delayMs, () => setSettled(value)), [value, delayMs]);
  return settled;
}
