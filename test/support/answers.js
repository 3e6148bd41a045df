/** Ways to read the API's answers in server tests. */

/** "201", "422 NOT_ALLOWED" or "400 BAD_INPUT reason", for a `caller.tries` request. */
export async function outcomeOf(request) {
  const { status, body } = await request;
  return (status < 300 ? [status] : [status, body.code, ...Object.keys(body.fields ?? {})]).join(' ');
}

/** Sends `count` requests together. Like the app, it sends again any that found the database too busy. */
export function atOnce(count, send) {
  async function patiently(index, tries = 5) {
    const answer = await send(index);
    return answer.status === 503 && tries > 1 ? patiently(index, tries - 1) : answer;
  }
  return Promise.all(Array.from({ length: count }, (_, index) => patiently(index)));
}

/** How many answers had each status. */
export const statusCounts = (answers) =>
  answers.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});

export const idsOf = (records) => records.map(({ id }) => id);

/** Every item of a list whose `path` has a query. */
export async function allPages(caller, path, cursor) {
  const { items, nextCursor } = await caller.get(cursor ? `${path}&cursor=${cursor}` : path);
  return nextCursor ? [...items, ...(await allPages(caller, path, nextCursor))] : items;
}
