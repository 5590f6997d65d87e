export const network = {
  watch(listener) {
    const stop = new AbortController();
    const report = () => listener(navigator.onLine);
    for (const event of ['online', 'offline'])
      window.addEventListener(event, report, { signal: stop.signal });
    report();
    return () => stop.abort();
  },
};
