import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { codeIn } from '../../dev/mailbox.js';

const CONTROLS = ['button', 'radio', 'checkbox', 'tab'];

/** A browser's storage as it is after this caller has signed in. */
export const signedInAs = (url, { token, user }) => ({
  cookies: [],
  origins: [
    {
      origin: url,
      localStorage: [
        { name: 'tallyshed.token', value: token },
        { name: 'tallyshed:user', value: JSON.stringify(user) },
      ],
    },
  ],
});

/** Someone at a page, who finds things by what they say. `taps` and `typed` count their effort. */
export function personAt(page, url) {
  const named = (name) => ({ name, exact: true });
  // With a sheet open, only the topmost one can be reached.
  const front = page.locator('[role=dialog], body:not(:has([role=dialog]))').last();
  const control = (name, within = front) =>
    CONTROLS.map((role) => within.getByRole(role, named(name))).reduce((a, b) => a.or(b));
  const field = (label) =>
    front.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).filter({ visible: true });
  const text = (words) =>
    page.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });

  const person = {
    page,
    control,
    field,
    text,
    taps: 0,
    typed: 0,
    summary: page.getByRole('region', named('Summary')),
    timeline: page.getByRole('list', named('Timeline')).getByRole('listitem'),
    go: (path) => page.goto(url + path),
    async tap(...names) {
      for (const name of names) await control(name).first().click();
      person.taps += names.length;
    },
    tab: (name) => page.getByRole('tab', named(name)).click(),
    /** Taps the card that starts with these words, such as a container's number. */
    card: (start) => person.tap(new RegExp(`^${start}`)),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) {
        await field(label).fill(String(value));
        person.typed += String(value).length;
      }
    },
    async sees(...words) {
      for (const each of words) await expect(text(each).first()).toBeVisible();
    },
    seesNo: (words) => expect(text(words)).toHaveCount(0),
    async download(name) {
      const [file] = await Promise.all([page.waitForEvent('download'), person.tap(name)]);
      return readFile(await file.path());
    },
    async choose(name, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), person.tap(name)]);
      await chooser.setFiles(files);
    },
    async loseSignal() {
      await page.context().setOffline(true);
      await person.sees(/^Offline/);
    },
    findSignal: () => page.context().setOffline(false),
    /** Waits until the browser holds the whole app, so that it can restart with no network. */
    installed: () => page.waitForFunction(() => navigator.serviceWorker.controller),

    /** Through the real page and its mailed code. `messages` is the mailbox to read. */
    async signIn(email, messages) {
      const [popup] = await Promise.all([
        page.waitForEvent('popup'),
        person.tap('Continue with company account'),
      ]);
      await popup.getByLabel('Work email').fill(email);
      await popup.getByRole('button', { name: 'Send code' }).click();
      await popup.getByLabel('Code').waitFor();
      await popup.getByLabel('Code').fill(codeIn(messages.at(-1)));
      await Promise.all([
        popup.waitForEvent('close'),
        popup.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true }),
      ]);
    },
    async find(number) {
      await person.go('/');
      await field('Find a container').fill(number);
      await field('Find a container').press('Enter');
      await expect(person.summary).toContainText(number);
    },
  };
  return person;
}
