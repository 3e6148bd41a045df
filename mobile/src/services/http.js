const TIMEOUT_SECONDS = 15;

/** A call that did not succeed. `status` is 0 when the station's server never answered. */
export class CallError extends Error {
  constructor(status, { message, ...details }) {
    super(message);
    Object.assign(this, details, { status });
  }

  /** As plain data, for the store. */
  toJSON() {
    return { ...this, message: this.message };
  }
}

export const endsSession = ({ status, code }) => status === 401 || code === 'ACCESS_NOT_GRANTED';

/** True when the same call may well succeed later, as opposed to a refusal of what was asked. */
export const isPassing = (error) =>
  !error.status || error.status >= 500 || [408, 429].includes(error.status) || endsSession(error);

function strangeMessageOf(status) {
  if (status === 413)
    return 'This is too large for the proxy in front of the station’s server. Tell your admin.';
  if ([502, 503, 504].includes(status)) return 'The station’s server is not answering. Try again shortly.';
  return 'Something other than the station’s server answered. The Wi-Fi may need a sign-in.';
}

export const strangeReply = (strangeStatus) =>
  new CallError(0, { code: 'STRANGE_REPLY', strangeStatus, message: strangeMessageOf(strangeStatus) });

const write = (method) => (path, body) => ({ method, path, body });
export const [post, put, patch, remove] = ['POST', 'PUT', 'PATCH', 'DELETE'].map(write);

function queryOf(values = {}) {
  const given = Object.entries(values).filter(([, value]) => value);
  return given.length ? `?${new URLSearchParams(given)}` : '';
}

async function answerOf(response, file) {
  const isJson = response.headers.get('content-type')?.includes('application/json');
  if (response.ok && file) {
    const name = /filename="?([^";]+)/.exec(response.headers.get('content-disposition'))?.[1];
    if (name)
      return {
        name,
        mediaType: response.headers.get('content-type').split(';')[0],
        bytes: new Uint8Array(await response.arrayBuffer()),
      };
  } else if (isJson) {
    const body = await response.json();
    if (response.ok) return body;
    if (/^[A-Z_]+$/.test(body?.code) && body.message) throw new CallError(response.status, body);
  }
  throw strangeReply(response.status);
}

/** The one HTTP client. A request is `{ path, method?, query?, body?, key?, file? }`; `file` asks for a download. */
export async function send({ apiUrl, fetch, token }, { path, method = 'GET', query, body, key, file }) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(key && { 'idempotency-key': key }),
    ...(isJson && { 'content-type': 'application/json' }),
  };
  // Expo's fetch reports an abort as a plain failure, and a body can stall after its headers, so the timer is ours.
  const abort = new AbortController();
  let timer;
  const deadline = new Promise((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(
        new CallError(0, {
          code: 'TIMEOUT',
          message: `The server did not answer within ${TIMEOUT_SECONDS} seconds.`,
        }),
      );
      abort.abort();
    }, TIMEOUT_SECONDS * 1000);
  });
  try {
    const options = { method, headers, body: isJson ? JSON.stringify(body) : body, signal: abort.signal };
    return await Promise.race([
      deadline,
      fetch(apiUrl + path + queryOf(query), options).then((response) => answerOf(response, file)),
    ]);
  } catch (error) {
    throw error instanceof CallError
      ? error
      : new CallError(0, { code: 'OFFLINE', message: 'No connection to the station’s server.' });
  } finally {
    clearTimeout(timer);
  }
}
