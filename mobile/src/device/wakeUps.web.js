export const isInFront = () => !document.hidden;

/** Calls back when it is worth trying the server again. NetInfo ignores these events in Chromium. */
export function onWakeUp(listener) {
  const stop = new AbortController();
  for (const event of ['online', 'offline', 'visibilitychange'])
    addEventListener(event, () => listener(), { signal: stop.signal });
  return () => stop.abort();
}
