import { useEffect, useState } from 'react';
import { clock } from '../device/clock.js';

/** The time in epoch milliseconds, renewed every `periodMs`. */
export function useNow(periodMs = 1000) {
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.every(periodMs, () => setNow(clock.now())), [periodMs]);
  return now;
}
