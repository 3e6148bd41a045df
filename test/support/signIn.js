import { createHash, randomBytes } from 'node:crypto';
import { callerOf } from '../../dev/caller.js';
import { codeIn } from '../../dev/mailbox.js';

/** One visit to the sign-in page, as the app and a person make it. */
export function signInAt(apiUrl, { headers, ...request } = {}) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const oauth = {
    client_id: 'tallyshed',
    redirect_uri: 'tallyshed://signed-in',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    state: 'state-1',
    ...request,
  };
  const authorizeUrl = `${apiUrl}/auth/authorize`;

  async function shown(url, options) {
    const response = await fetch(url, { redirect: 'manual', headers, ...options });
    const location = response.headers.get('location');
    const grant = location && new URL(location).searchParams.get('code');
    return {
      status: response.status,
      headers: response.headers,
      page: await response.text(),
      location,
      grant,
    };
  }
  const answer = (fields) =>
    shown(authorizeUrl, { method: 'POST', body: new URLSearchParams({ ...oauth, ...fields }) });
  const trade = (code, fields) =>
    callerOf(apiUrl).tries.post('/auth/session', {
      code,
      codeVerifier,
      redirectUri: oauth.redirect_uri,
      ...fields,
    });

  return {
    oauth,
    codeVerifier,
    answer,
    trade,
    open: () => shown(`${authorizeUrl}?${new URLSearchParams(oauth)}`),
  };
}

/** The whole sign-in, giving the reply of `POST /auth/session`. `lastMailTo` reads the mailbox. */
export async function signIn(apiUrl, email, lastMailTo) {
  const visit = signInAt(apiUrl);
  await visit.answer({ email });
  const { grant } = await visit.answer({ code: codeIn(lastMailTo(email)) });
  return visit.trade(grant);
}
