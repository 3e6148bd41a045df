import { expect, it } from 'vitest';
import { faultRun } from './faultRun.js';

it('loses and doubles nothing while replies are lost, a server is killed and connections are cut', async () => {
  expect(await faultRun({ phones: 4, entries: 120, harms: 3, seed: 1, minutes: 3 })).toMatchObject({
    saved: 120,
    recorded: 120,
    invoices: 12,
    gatePasses: 28,
    kills: 1,
    cuts: 2,
    serverFaults: [],
  });
}, 240_000);
