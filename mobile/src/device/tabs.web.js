export const exclusively = (name, job) => navigator.locks.request(`tallyshed:${name}`, job);

/** Calls back with the key whenever another tab saves something, and gives the way to stop. */
export function onSavedElsewhere(listener) {
  const heard = ({ key }) => listener(key ?? '');
  addEventListener('storage', heard);
  return () => removeEventListener('storage', heard);
}
