import { expect, it } from 'vitest';
import { faultRun } from './faultRun.js';

it('loses and doubles nothing while replies are lost, a server is killed and connections are cut', async () => {
  expect(await faultRun({ phones: 6, entries: 180, harms: 3, seed: 1, minutes: 3 })).toMatchObject({
    saved: 180,
    recorded: 180,
    invoices: 18,
    gatePasses: 42,
    kills: 1,
    cuts: 2,
    serverFaults: [],
  });
}, 240_000);
