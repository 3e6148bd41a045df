import { existsSync } from 'node:fs';
import * as z from 'zod';

export const isLoopback = (url) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);

const url = (protocol, example) =>
  z.url({ protocol, abort: true, error: `must be an address such as ${example}` });

const SETTINGS = {
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/tallyshed'),
  PUBLIC_URL: url(/^https?$/, 'https://cfs.example.com')
    .refine((value) => value.startsWith('https:') || isLoopback(value), 'must use HTTPS, except on loopback')
    .refine((value) => new URL(value).pathname === '/', 'must have no path')
    .transform((value) => new URL(value).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a port number')
    .pipe(z.int('must be a port number').min(1).max(65_535))
    .default(4000),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').refine(
    (value) => isLoopback(value) || !/[?&](ignoreTLS|requireTLS|opportunisticTLS)=/.test(value),
    'cannot turn TLS off, except on loopback',
  ),
  MAIL_FROM: z.string().regex(/^[^\r\n]*\S@[^\s@]+$/, 'must be a mail address'),
  UPLOAD_DIR: z.string(),
  APP_SECRET: z.string().min(32, 'must be at least 32 random characters'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list addresses or ranges, such as 10.0.0.0/8',
        ),
      ),
    )
    .default(['loopback']),
};

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());

export class SettingsError extends Error {}

/** The environment, with whatever `.env` adds. */
export function environment() {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

/** Checks the named settings, or all, and fails with a line for each that is missing or wrong. */
export function readSettings(env, names = Object.keys(SETTINGS)) {
  const results = names.map((name) => [name, SETTINGS[name].safeParse(env[name] || undefined)]);
  const problems = results.flatMap(([name, { error }]) =>
    error ? `${name} ${env[name] ? error.issues[0].message : 'is not set'}.` : [],
  );
  if (problems.length) throw new SettingsError(problems.join('\n'));
  return Object.fromEntries(results.map(([name, { data }]) => [camelCase(name), data]));
}

/** Waits for a start-up step, and blames its failure on the setting behind it. */
export const using = (name, step) =>
  step.catch((error) => {
    throw new SettingsError(`${name} cannot be used: ${error.message || error.code}`);
  });

/** Runs a command, showing a settings problem as plain lines and not as a stack trace. */
export const runCommand = (command) =>
  command().catch((error) => {
    console.error(error instanceof SettingsError ? error.message : error);
    process.exit(1);
  });
