/** A `device.notifications`. `shown` and `scheduled` are maps by id; `press(actionId, id)` taps one. */
export function createFakeNotifications() {
  const listeners = new Set();
  const shown = new Map();
  const scheduled = new Map();
  const show = async (notice) => void shown.set(notice.id, notice);
  const cancel = async (id) => [shown, scheduled].forEach((notices) => notices.delete(id));
  let permission = 'granted';

  return {
    permission: async () => permission,
    requestPermission: async () => permission,
    openSettings: async () => {},
    isBatteryRestricted: async () => false,
    openBatterySettings: async () => {},
    show,
    schedule: async (notice, time) => void scheduled.set(notice.id, { ...notice, time }),
    cancel,
    onAction(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    showOngoing: show,
    endOngoing: cancel,

    listeners,
    shown,
    scheduled,
    allow: (state) => void (permission = state),
    press: (actionId, id) => Promise.all([...listeners].map((listener) => listener(actionId, id))),
  };
}

/** A `device.haptics` that lists what was `felt`. */
export function createFakeHaptics() {
  const felt = [];
  const feel = (kind) => [kind, () => void felt.push(kind)];
  return { felt, ...Object.fromEntries(['tap', 'success', 'warning', 'alarm'].map(feel)) };
}
