import { advance } from './statusFlow.js';
import { allow, forbid, needs } from './verdict.js';
import { can } from './permissions.js';
import { isCleared } from './visit.js';

const FORWARD = ['FILED', 'ASSESSED', 'DUTY_PAID', 'OUT_OF_CHARGE'];

/** A box is as far through customs as its slowest live entry, and held if any is. */
export function customsStatusOf(entries) {
  const live = entries.filter((entry) => !entry.voidedAt).map((entry) => entry.status);
  return ['HELD', ...FORWARD].find((status) => live.includes(status)) ?? null;
}

export const isStepBack = (from, to) => to !== 'HELD' && FORWARD.indexOf(to) < FORWARD.indexOf(from);

function eventOf(entry, customsStatus) {
  if (entry.status === 'HELD' && !entry.voidedAt) return 'CUSTOMS_HELD';
  if (isCleared({ customsStatus })) return 'CUSTOMS_CLEARED';
  // A box released to CLEARED keeps that status only while its held entry says otherwise on every screen.
  return customsStatus === 'HELD' ? 'CUSTOMS_PROGRESS' : 'CUSTOMS_UNCLEARED';
}

/** Judges filing, updating or voiding `entry`, given the entries that the visit has now. */
export function judgeCustomsEntry(visit, entries, entry, { user, reason, now }) {
  if (entry.status === 'OUT_OF_CHARGE' && !entry.outOfChargeDate) {
    return needs('outOfChargeDate', 'Enter the out-of-charge date.');
  }
  const before = entries.find(({ id }) => id === entry.id);
  if (before?.status === entry.status && !entry.voidedAt) return allow({ visit, steps: [] });

  const customsStatus = customsStatusOf([...entries.filter((other) => other !== before), entry]);
  const event = eventOf(entry, customsStatus);
  const hold = event === 'CUSTOMS_HELD' &&
    visit.status !== 'HOLD' && { priorStatus: visit.status, heldAt: now };
  const change = advance(visit, event, { customsStatus, ...hold });

  if (change.ok && (entry.voidedAt || isStepBack(before?.status, entry.status))) {
    if (!can(user, 'administer')) return forbid('Only an admin can move an entry back or void it.');
    if (!reason) return needs('reason', 'Give the reason for moving this entry back.');
  }
  return change;
}

export const judgeRelease = (visit) => advance(visit, 'RELEASE', { priorStatus: null });
