/** A page runs only while the screen is on, so here it is the screen that is kept awake. */
export function stayAwake() {
  let lock;
  const request = () => (lock = navigator.wakeLock?.request('screen').catch(() => null));
  request();
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    lock?.then((held) => held?.release());
  };
}
