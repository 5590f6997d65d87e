const PERMISSIONS = { granted: 'granted', default: 'denied', denied: 'blocked' };
const SIREN_HZ = 1760;
const SIREN_SEC = 6;

const listeners = new Set();
const closers = new Map();

// Safari on a phone has no Notification.
const permission = async () => PERMISSIONS[window.Notification?.permission ?? 'denied'];

function soundSiren() {
  const audio = new AudioContext();
  const tone = new OscillatorNode(audio, { frequency: SIREN_HZ });
  const volume = new GainNode(audio);
  for (let beat = 0; beat < SIREN_SEC * 4; beat++) volume.gain.setValueAtTime(beat % 2 ? 0 : 0.4, beat / 4);
  tone.connect(volume).connect(audio.destination);
  tone.start();
  tone.stop(SIREN_SEC);
  return () => audio.close();
}

function popUp({ id, title, body, urgent, alarm }) {
  const popup = new Notification(title, { body, tag: id, requireInteraction: Boolean(urgent || alarm) });
  popup.onclick = () => {
    window.focus();
    listeners.forEach((listener) => listener('default', id));
  };
  return () => popup.close();
}

async function cancel(id) {
  closers.get(id)?.forEach((close) => close());
  closers.delete(id);
}

const unavailable = async () => {};

export const notifications = {
  permission,
  async requestPermission() {
    await window.Notification?.requestPermission();
    return permission();
  },
  async show(notice) {
    cancel(notice.id);
    const started = notice.alarm ? [soundSiren()] : [];
    closers.set(notice.id, started);
    if (document.hidden && (await permission()) === 'granted') started.push(popUp(notice));
  },
  cancel,
  onAction(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  isBatteryRestricted: async () => false,
  // A page can open no settings, and nothing of it outlives its tab.
  openSettings: unavailable,
  openBatterySettings: unavailable,
  schedule: unavailable,
  showOngoing: unavailable,
  endOngoing: unavailable,
};
