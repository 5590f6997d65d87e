/** A `device.location`. `emit(fix)` delivers a fix, timed now unless it has a `t`; `allow(state)` sets the permission. */
export function createFakeLocation(clock) {
  const watchers = new Set();
  const waiting = new Set();
  let permission = 'precise';
  let last = null;

  return {
    permission: async () => permission,
    requestPermission: async () => permission,
    openSettings: async () => {},
    watch(onFix, onError) {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    async once({ timeoutMs, maxAgeMs }) {
      if (last && clock.now() - last.t <= maxAgeMs) return last;
      return new Promise((resolve) => {
        waiting.add(resolve);
        clock.after(timeoutMs, () => resolve(null));
      });
    },

    watchers,
    allow: (state) => void (permission = state),
    emit(fix) {
      last = { t: clock.now(), speedMs: null, accuracyM: 5, ...fix };
      [...watchers].forEach(({ onFix }) => onFix(last));
      waiting.forEach((resolve) => resolve(last));
      waiting.clear();
    },
    fail: () => [...watchers].forEach(({ onError }) => onError(new Error('Location is switched off'))),
  };
}
