import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readSettings } from './settings.js';

const EXAMPLE = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));
const GOOD = { ...EXAMPLE, APP_SECRET: '0123456789abcdef'.repeat(2) };

test('the example file lacks only a secret', () => {
  expect(() => readSettings(EXAMPLE)).toThrow(/^APP_SECRET is not set\.$/);
  expect(readSettings(GOOD)).toMatchObject({ host: '127.0.0.1', port: 4000, trustedProxies: ['loopback'] });
});

test('each missing setting gets a line', () => {
  const needed = ['DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'UPLOAD_DIR', 'APP_SECRET'];
  expect(() => readSettings({})).toThrow(needed.map((name) => `${name} is not set.`).join('\n'));
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/tallyshed'],
  ['PUBLIC_URL', 'cfs.example.com'],
  ['PUBLIC_URL', 'http://cfs.example.com'],
  ['PUBLIC_URL', 'http://localhost.example.com'],
  ['PUBLIC_URL', 'https://example.com/cfs'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['SMTP_URL', 'smtp://mail.example.com?ignoreTLS=true'],
  ['MAIL_FROM', 'Tallyshed'],
  ['APP_SECRET', 'x'.repeat(31)],
  ['TRUSTED_PROXIES', 'everyone'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...GOOD, [name]: value })).toThrow(new RegExp(`^${name} (must|cannot) .*$`));
});

test.each(['http://localhost:4000', 'http://127.0.0.1:4000', 'http://[::1]:4000'])(
  '%s needs no HTTPS',
  (url) => {
    expect(readSettings({ ...GOOD, PUBLIC_URL: `${url}/` }).publicUrl).toBe(url);
  },
);
