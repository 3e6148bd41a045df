import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { send } from './http.js';
import { saveList } from './imports.js';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

/** Saves a list at a server that writes a row a second, or that the list never reaches. */
async function save({ seconds, arrives = true }) {
  const [keys, progress] = [[], []];
  const json = (body) => ({
    ok: true,
    headers: new Headers({ 'content-type': 'application/json' }),
    json: () => body,
  });
  async function fetch(_url, { method, headers }) {
    const left = seconds * 1000 - Date.now();
    if (method === 'GET') return json({ running: arrives && left > 0, saved: Math.floor(Date.now() / 1000) });
    keys.push(headers['idempotency-key']);
    await new Promise((resolve) => setTimeout(resolve, Math.max(0, left)));
    return json({ imported: seconds });
  }
  const call = (request) => send({ apiUrl: '', fetch }, request);
  const list = { kind: 'vessel-list', part: new Blob(['rows']), choices: {} };
  const ending = saveList(call, list, { id: 'one', lines: [2] }, (saved) => progress.push(saved)).catch(
    (error) => error,
  );
  await vi.runAllTimersAsync();
  return { ending: await ending, keys, last: progress.at(-1) };
}

test('a short import is sent once', async () => {
  expect(await save({ seconds: 3 })).toEqual({ ending: { imported: 3 }, keys: ['one'], last: 2 });
});

test('an import that outlasts its call is followed to its end, under one key', async () => {
  expect(await save({ seconds: 40 })).toEqual({ ending: { imported: 40 }, keys: ['one', 'one'], last: 39 });
});

test('an import that never arrived times out like any call', async () => {
  expect(await save({ seconds: 40, arrives: false })).toMatchObject({
    ending: { code: 'TIMEOUT' },
    keys: ['one'],
  });
});
