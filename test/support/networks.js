/**
 * What can lie between a simulated phone and the server. A network gets each `call`, such as "POST /uploads" followed
 * by any JSON body, and `pass`, which hands it on.
 */

export const goodSignal = (_call, pass) => pass();

export const noSignal = () => Promise.reject(new TypeError('fetch failed'));

export const losingReplies = async (_call, pass) => (await pass()).arrayBuffer().then(noSignal);

export const answeringHtml = (status) => () =>
  new Response('<h1>Hello</h1>', { status, headers: { 'content-type': 'text/html' } });

export const wifiPortal = answeringHtml(200);

export const answering = (status, code) => () => Response.json({ code, message: `${code}.` }, { status });

export const serverFault = answering(500, 'SERVER_FAULT');

/** Does `fault` to the calls that contain `words`, or to the first few `times`. */
export const onlyFor =
  (words, fault, times = Infinity) =>
  (call, pass) =>
    call.includes(words) && times-- > 0 ? fault(call, pass) : pass();

/** A place to stop: `reached` resolves once something waits at `pause`, which lasts until `release`. */
export function checkpoint() {
  const point = {};
  const released = new Promise((resolve) => (point.release = resolve));
  point.reached = new Promise((resolve) => {
    point.pause = () => {
      resolve();
      return released;
    };
  });
  return point;
}

/** The server answers at once, but its reply arrives only when the checkpoint is released. */
export const delayedAt = (point) => async (_call, pass) => {
  const response = await pass();
  await point.pause();
  return response;
};
