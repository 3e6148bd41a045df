import { email, text } from '@tallyshed/domain/schemas/fields';
import { counted } from '@tallyshed/domain/words';
import formbody from '@fastify/formbody';
import * as z from 'zod';
import { FONTS } from '../fonts.js';
import { refusalOf } from '../http/errorReplies.js';
import { Refusal } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { readStation } from '../station/profile.js';
import { codePage, emailPage, problemPage } from './pages.js';
import { closeSession } from './sessions.js';
import { checkCode, sendCode, signInUnderWay, tradeGrant } from './signIn.js';

const tags = ['auth'];

// The mail server's own words are for admins, not for whoever opens this page.
const MAIL_AWAY = 'The code could not be sent, because the mail server did not take it. Try again shortly.';

const show = (reply, status, page) =>
  reply.code(status).type('text/html; charset=utf-8').header('cache-control', 'no-store').send(page);

/** The sign-in page: OAuth's code flow with PKCE, proven by a mailed code. It keeps no cookie. */
export async function signInPage(app, { parts, redirectUris }) {
  await app.register(formbody);
  const callNow = () => ({ ...parts, now: parts.clock() });
  const oauthRequest = z.object({
    response_type: z.literal('code').default('code'),
    client_id: z.literal('tallyshed'),
    redirect_uri: z.enum(redirectUris),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
    code_challenge_method: z.literal('S256'),
    state: text(500).optional(),
  });

  app.setErrorHandler((error, request, reply) => {
    const { status, message } = refusalOf(error);
    if (status >= 500) request.log.error({ err: error }, 'sign-in failed');
    show(
      reply,
      status,
      problemPage(
        status === 400 ? 'This sign-in link is not valid. Start again from the Tallyshed app.' : message,
      ),
    );
  });

  app.get(
    '/auth/authorize',
    {
      schema: {
        tags,
        summary: 'The sign-in page',
        querystring: oauthRequest.extend({ restart: z.string().optional() }),
      },
    },
    async ({ query: { restart, ...oauth } }, reply) => {
      const underWay = !restart && (await signInUnderWay(callNow(), oauth.code_challenge));
      const station = await readStation(parts.db);
      return show(reply, 200, underWay ? codePage(station, oauth, underWay) : emailPage(station, oauth));
    },
  );

  async function takeEmail(reply, station, oauth, typed = '') {
    const again = (status, problem) =>
      show(reply, status, emailPage(station, oauth, { email: typed, problem }));
    const address = email.safeParse(typed);
    if (!address.success) return again(400, address.error.issues[0].message);
    try {
      const { code_challenge: challenge, redirect_uri: redirectUri } = oauth;
      await sendCode(callNow(), { email: address.data, challenge, redirectUri, ip: reply.request.ip });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      reply.log.warn(error.message);
      return again(error.status, error.body.code === 'MAIL_AWAY' ? MAIL_AWAY : error.message);
    }
    return show(reply, 200, codePage(station, oauth, { email: address.data }));
  }

  async function takeCode(reply, station, oauth, code) {
    const { grant, triesLeft, ...attempt } = await checkCode(callNow(), oauth.code_challenge, code);
    if (grant) {
      const answer = new URLSearchParams({ code: grant, ...(oauth.state && { state: oauth.state }) });
      return reply.redirect(`${oauth.redirect_uri}?${answer}`, 303);
    }
    if (!triesLeft)
      return show(
        reply,
        400,
        emailPage(station, oauth, { ...attempt, problem: 'That code no longer works. Ask for a new one.' }),
      );
    const problem = `That is not the code. You have ${counted(triesLeft, 'try', 'tries')} left.`;
    return show(reply, 400, codePage(station, oauth, { ...attempt, problem }));
  }

  const answers = oauthRequest.extend({
    email: z.string().max(1000).optional(),
    code: z.string().max(100).optional(),
  });
  app.post(
    '/auth/authorize',
    { schema: { tags, summary: 'Answer the sign-in page', body: answers } },
    async (request, reply) => {
      const { email: typed, code, ...oauth } = request.body;
      const station = await readStation(parts.db);
      return code === undefined
        ? takeEmail(reply, station, oauth, typed)
        : takeCode(reply, station, oauth, code);
    },
  );

  app.get(
    '/auth/fonts/:face',
    { schema: { hide: true, params: z.object({ face: z.enum(Object.keys(FONTS)) }) } },
    ({ params }, reply) =>
      reply.type('font/ttf').header('cache-control', 'public, max-age=2592000').send(FONTS[params.face]),
  );
}

export function sessionRoutes(api, app, parts) {
  const schema = {
    tags,
    summary: 'Trade the sign-in page’s code for a session',
    body: z.object({ code: text(200), codeVerifier: text(200), redirectUri: text(500) }),
    response: { 200: z.object({ token: z.string(), user: replies.user }), default: replies.errorReply },
  };
  app.post('/auth/session', { schema }, ({ body }, reply) => {
    reply.header('cache-control', 'no-store');
    return tradeGrant({ ...parts, now: parts.clock() }, body);
  });

  api.get(
    '/me',
    { may: 'seeContainers', summary: 'The signed-in user', reply: replies.user },
    ({ user }) => user,
  );

  api.post(
    '/auth/logout',
    { may: 'seeContainers', summary: 'End this session', reply: replies.done },
    async (call) => {
      await closeSession(call);
      return { ok: true };
    },
  );
}
