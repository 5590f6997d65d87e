import { useRider } from '../data/hooks/useRider.js';
import { allowsLocation } from '../runtime/locator.js';

/** Gives a function that takes one fix, asking permission if need be. It resolves to `{fix}` or `{failure}`. */
export function useLocate() {
  const { locator, device } = useRider();
  return async () => {
    const fix = await locator.once({ ask: true });
    if (fix) return { fix };
    return { failure: allowsLocation(await device.location.permission()) ? 'noFix' : 'denied' };
  };
}
