import { useEffect, useState } from 'react';
import { CallPoliceButton } from '../components/CallPoliceButton.js';
import { Loading, Screen } from '../components/index.js';
import { clock } from '../device/clock.js';

const SLOW_START_MS = 1500;

/** Shown while storage is being read. If that hangs, help is still one press away. */
export function StartingScreen() {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => clock.after(SLOW_START_MS, () => setIsSlow(true)), []);
  return (
    <Screen dark footer={isSlow && <CallPoliceButton />}>
      <Loading />
    </Screen>
  );
}
