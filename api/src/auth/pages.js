import { readFileSync } from 'node:fs';
import { BRAND, markOnDark } from '@tallyshed/domain/brand';
import { html } from 'ghtml';
import { CODE } from './signIn.js';

const STYLE = `<style>${readFileSync(new URL('page.css', import.meta.url), 'utf8')}</style>`;
const TILE = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-4 -4 56 56" style="background:${BRAND.ink}">${markOnDark}</svg>`;
const ICON = `data:image/svg+xml,${encodeURIComponent(TILE)}`;
const ACTION = '/api/v1/auth/authorize';

// ghtml escapes every value, except those marked with "!".
// prettier-ignore
const page = (station, title, content) => html`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Tallyshed</title>
  <link rel="icon" href="${ICON}">
  !${STYLE}
</head>
<body>
  <header><svg width="44" height="44" viewBox="0 0 48 48" aria-hidden="true">!${markOnDark}</svg>TALLYSHED</header>
  <main><div>
    !${station?.logoUrl ? '<img src="/api/v1/station/logo" alt="">' : ''}
    <p class="overline">${station?.name ?? 'Company account'}</p>
    <h1>${title}</h1>
    !${content}
  </div></main>
</body>
</html>`;

// prettier-ignore
const form = (oauth, { field, problem, button }) => html`<form method="post" action="${ACTION}">
  !${Object.entries(oauth).map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}">`)}
  !${field}
  !${problem ? html`<p class="problem" role="alert">${problem}</p>` : ''}
  <button type="submit">${button}</button>
</form>`;

// prettier-ignore
export const emailPage = (station, oauth, { email, problem } = {}) => page(station, 'Sign in', html`
  <p>We will mail a code to your work address.</p>
  !${form(oauth, {
    field: html`<label for="email">Work email</label>
      <input id="email" name="email" type="email" value="${email}" autocomplete="email" autocapitalize="none" required autofocus>`,
    problem,
    button: 'Send code',
  })}`);

// prettier-ignore
export const codePage = (station, oauth, { email, problem }) => page(station, 'Check your mail', html`
  <p>Enter the ${CODE.digits}-digit code sent to <b>${email}</b>. It works for ${CODE.minutes} minutes.</p>
  !${form(oauth, {
    field: html`<label for="code">Code</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>`,
    problem,
    button: 'Sign in',
  })}
  <a href="${ACTION}?${String(new URLSearchParams({ ...oauth, restart: 'yes' }))}">Use another address, or send a new code</a>`);

export const problemPage = (problem) => page(null, 'Cannot sign in', html`<p role="alert">${problem}</p>`);
