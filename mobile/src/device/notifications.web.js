const PERMISSIONS = { granted: 'granted', default: 'denied', denied: 'blocked' };
const SIREN = { hz: 1760, seconds: 6 };
const CHIME = { hz: 880, seconds: 0.75 };

const listeners = new Set();
const closers = new Map();

// Safari on a phone has no Notification.
const permission = async () => PERMISSIONS[window.Notification?.permission ?? 'denied'];

function beep({ hz, seconds }) {
  const audio = new AudioContext();
  const tone = new OscillatorNode(audio, { frequency: hz });
  const volume = new GainNode(audio);
  for (let beat = 0; beat < seconds * 4; beat++) volume.gain.setValueAtTime(beat % 2 ? 0 : 0.4, beat / 4);
  tone.connect(volume).connect(audio.destination);
  tone.start();
  tone.stop(seconds);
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
    // A phone sounds every notification. A page in front sounds only those that ask for it.
    const started = notice.alarm || notice.chime ? [beep(notice.alarm ? SIREN : CHIME)] : [];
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
