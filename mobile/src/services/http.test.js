import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { isPassing, post, send } from './http.js';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const call = (fetch, request = { path: '/me' }) => send({ apiUrl: '/api', token: 'T', fetch }, request);

const stalling = (headers) => async () => new Response(new ReadableStream(), { headers });
const JSON_TYPE = { 'content-type': 'application/json' };

/** As Expo's fetch, which reports an abort as a plain failure. */
const silence = (_url, { signal }) =>
  new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('fetch failed'))),
  );

it.each([
  ['no answer', silence],
  ['a body that stalls', stalling(JSON_TYPE)],
  [
    'a download that stalls',
    stalling({ 'content-type': 'text/csv', 'content-disposition': 'filename=a.csv' }),
    true,
  ],
])('gives up on %s at 15 seconds, and hangs up', async (_name, answer, file) => {
  const [fetch, failed] = [vi.fn(answer), vi.fn()];
  call(fetch, { path: '/me', file }).catch(failed);
  await vi.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();

  await vi.advanceTimersByTimeAsync(1);
  expect(failed.mock.lastCall[0]).toMatchObject({ status: 0, code: 'TIMEOUT' });
  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});

it('sends the token, key and body, and leaves no timer behind', async () => {
  const fetch = vi.fn(async () => Response.json({ id: 1 }));

  expect(await call(fetch, { ...post('/a', { b: 2 }), key: 'K', query: { q: 'x&y', cursor: '' } })).toEqual({
    id: 1,
  });
  expect(fetch.mock.lastCall).toMatchObject([
    '/api/a?q=x%26y',
    { method: 'POST', body: '{"b":2}', headers: { authorization: 'Bearer T', 'idempotency-key': 'K' } },
  ]);
  expect(vi.getTimerCount()).toBe(0);
});

it.each([
  [400, '{"code":"BAD_INPUT","message":"No."}', false],
  [403, '{"code":"FORBIDDEN","message":"No."}', false],
  [409, '{"code":"KEY_REUSED","message":"No."}', false],
  [422, '{"code":"NOT_ALLOWED","message":"No."}', false],
  [401, '{"code":"NO_SESSION","message":"No."}', true],
  [403, '{"code":"ACCESS_NOT_GRANTED","message":"No."}', true],
  [503, '{"code":"DATABASE_AWAY","message":"No."}', true],
  [403, '{"message":"A gateway’s own refusal"}', true],
  [201, '{"id":"cut sh', true],
])('takes %i %s as passing: %s', async (status, body, passing) => {
  const answer = async () => new Response(body, { status, headers: JSON_TYPE });

  expect(await call(answer).then(() => 'answered', isPassing)).toBe(passing);
});
