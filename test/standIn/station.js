import { sampleLine } from '../../dev/sample/goods.js';
import { stepsAt } from '../../dev/sample/steps.js';
import { send } from '../../mobile/src/services/http.js';
import { addUser, openSession } from './accounts.js';
import { commit, found, newRecord } from './records.js';
import { API_URL, createStandIn } from './standIn.js';

const VERBS = ['get', 'post', 'put', 'patch'];

/** Calls an API through the app's own HTTP client: `caller.post(path, body, key)`. */
export const appCallerOf = ({ apiUrl, fetch }, { token, user } = {}) => ({
  token,
  user,
  ...Object.fromEntries(
    VERBS.map((verb) => [
      verb,
      (path, body, key) => send({ apiUrl, fetch, token }, { method: verb.toUpperCase(), path, body, key }),
    ]),
  ),
});

/** The stand-in with a caller for each role and the steps of the station's work, as `openStation` has them. */
export function openStandInStation() {
  const standIn = { ...createStandIn(), apiUrl: API_URL, clock: () => new Date().toISOString() };
  const { records } = standIn;
  const { firms } = records.setup;
  function hire(mailbox, name, role, firm) {
    const user = addUser(records, { email: `${mailbox}@sample.test`, name, role, chaFirmId: firm?.id });
    return appCallerOf(standIn, openSession(records, user));
  }
  const staff = {
    firms,
    admin: hire('admin', 'Sample Admin', 'admin'),
    operator: hire('operator', 'Sample Operator', 'operator'),
    accounts: hire('accounts', 'Sample Clerk', 'accounts'),
    cha: hire('cha', 'Sample Agent A', 'cha', firms[0]),
    otherCha: hire('cha-b', 'Sample Agent B', 'cha', firms[1]),
  };

  /** The stand-in has no endpoints for a manifest, so its lines are put straight in. */
  function manifest({ id }, count) {
    const manifestLines = Array.from({ length: count }, (_, index) =>
      newRecord({ ...sampleLine(index), containerId: id, lineNo: index + 1 }),
    );
    commit({ records, now: standIn.clock() }, found(records.visits, id), { visit: { manifestLines } });
    return manifestLines;
  }
  return { ...standIn, ...staff, ...stepsAt({ ...standIn, ...staff }), manifest };
}
