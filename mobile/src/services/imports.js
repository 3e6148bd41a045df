import { post } from './http.js';

/** `list` is `{ kind, part, choices }`: the file as a form part, and what the person has said about it. */
function sendList(step, { kind, part, choices }, more) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...choices, ...more })) {
    if (value != null) form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('file', part);
  return post(`/imports/${kind}${step}`, form);
}

export const previewList = (list) => sendList('/preview', list);
export const rowsLeftOut = (list, lines) => ({ ...sendList('/left-out.csv', list, { lines }), file: true });
export const listTemplate = (kind) => ({ path: `/imports/${kind}/template.csv`, file: true });

const POLL_MS = 500;
const pause = () => new Promise((resolve) => setTimeout(resolve, POLL_MS));

/**
 * Saves the chosen `lines` through `call`, and tells `onProgress` how many are written.
 * A long import outlasts its call. It is then followed to its end, and its answer fetched under the same key.
 */
export async function saveList(call, list, { id, lines }, onProgress) {
  const send = () => call({ ...sendList('', list, { lines, progressId: id }), key: id });
  let [ended, running, everRan] = [null, false, false];
  const firstTry = send().then(
    (outcome) => (ended = { outcome }),
    (error) => (ended = { error }),
  );
  const isOutlasted = () => everRan && ended.error?.code === 'TIMEOUT';

  await Promise.race([firstTry, pause()]);
  while (!ended || (running && isOutlasted())) {
    // Progress is a courtesy: whatever is wrong, the import's own call will say.
    const progress = await call({ path: `/imports/progress/${id}` }).catch(() => ({}));
    running = progress.running;
    everRan ||= running;
    if (running) onProgress(progress.saved);
    await (ended ? pause() : Promise.race([firstTry, pause()]));
  }
  if (isOutlasted()) return send();
  if (ended.error) throw ended.error;
  return ended.outcome;
}
