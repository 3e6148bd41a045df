import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { codeIn } from '../../dev/mailbox.js';
import { setTariff, staffStation } from '../../dev/sample/setup.js';
import { stepsAt } from '../../dev/sample/steps.js';
import { endpointNameOf, ENDPOINTS } from '../standIn/standIn.js';
import { appCallerOf, openStandInStation } from '../standIn/station.js';
import { signInAt } from '../support/signIn.js';
import { openEmptyStation, TARIFF } from '../support/station.js';
import { SCRIPTS } from './scripts.js';

const ROLES = ['admin', 'operator', 'accounts', 'cha', 'otherCha'];

async function realServer() {
  const server = await openEmptyStation();
  onTestFinished(server.close);
  async function grantFor(email, request) {
    const page = signInAt(server.apiUrl, request);
    await page.answer({ email });
    return (await page.answer({ code: codeIn(server.mailer.messages.at(-1)) })).grant;
  }
  return { ...server, ...(await staffStation(server)), fetch, grantFor };
}

function standIn() {
  const station = openStandInStation();
  function grantFor(email, request) {
    const link = station.passSignInPage(`${station.apiUrl}?${new URLSearchParams(request)}`, email);
    return new URL(link).searchParams.get('code');
  }
  return { ...station, grantFor };
}

// Each side makes up its own ids, secrets, set-up and wording of events.
const OWN_TO_EACH = ['token', 'cursor', 'seq', 'summary', 'station'];

function comparable(key, value) {
  if (OWN_TO_EACH.includes(key)) return key;
  if (key === 'setup')
    return [value, value.station, value.firms[0], value.lists].map((part) => Object.keys(part).sort());
  if (key === 'visits') return value.sort((a, b) => a.number.localeCompare(b.number));
  return typeof value === 'string' ? value.replace(/[0-9a-f-]{36}/, 'id') : value;
}

/** Runs a script through the app's HTTP client, and gives every reply that it met. */
async function repliesAt(server, script) {
  const replies = [];
  async function fetch(url, options) {
    const response = await server.fetch(url, options);
    replies.push({
      endpoint: endpointNameOf(options.method, url.replace(server.apiUrl, '')),
      status: response.status,
      body: JSON.parse(await response.clone().text(), comparable),
    });
    return response;
  }
  const as = (session) => appCallerOf({ ...server, fetch }, session);
  const station = { ...server, as, ...Object.fromEntries(ROLES.map((role) => [role, as(server[role])])) };
  await setTariff(station.admin, TARIFF);
  await script({ ...station, ...stepsAt(station) });
  return replies;
}

// With the clock stopped, both sides must give the same times, days and numbers.
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2031-03-11T08:00:00Z') }));
afterEach(() => void vi.useRealTimers());

test.for(Object.keys(SCRIPTS))('the server and the stand-in answer alike: %s', async (name) => {
  const real = await repliesAt(await realServer(), SCRIPTS[name]);
  expect(await repliesAt(standIn(), SCRIPTS[name])).toMatchObject(real);
});

test('the scripts reach every endpoint of the stand-in', async () => {
  const replies = await Promise.all(Object.values(SCRIPTS).map((script) => repliesAt(standIn(), script)));
  const reached = replies.flat().flatMap(({ endpoint, status }) => (status < 300 ? endpoint : []));
  expect(new Set(reached)).toEqual(new Set(Object.keys(ENDPOINTS)));
});
