import { cargoStateOf, conditionOf } from './cargo.js';
import { customsGateOf } from './deliveryGate.js';
import { isEarlierMinute, timingRefusal } from './elapsed.js';
import { LIMITS } from './limits.js';
import { flagsOf } from './movements.js';
import { advance, changeOf, statusAfter, statusReason } from './statusFlow.js';
import { allow, needs, notAllowed, refuse, refuseField } from './verdict.js';
import { takesDestuff } from './visit.js';
import { counted, listed } from './words.js';

const isUnopened = (visit) => !visit.destuffedAt && !visit.deliveredAt && !visit.withdrawnAt;

/** A manifest, and the FCL de-stuff switch, can change until the doors are opened. */
export const judgeUnopened = (visit) => (isUnopened(visit) ? allow() : notAllowed(statusReason(visit)));

/** Whether the box could be de-stuffed now. */
export function judgeDestuffStart(visit) {
  const customs = customsGateOf(visit);
  if (statusAfter(visit, 'DESTUFF')) return customs.open ? allow() : refuse('NOT_CLEARED', customs.reason);
  if (isUnopened(visit) && !takesDestuff(visit)) {
    return notAllowed('An FCL box is de-stuffed only if an admin enables it.');
  }
  return notAllowed(visit.status === 'IN_YARD' ? customs.reason : statusReason(visit));
}

const BLANK_LINE = {
  houseBl: null,
  consignee: null,
  description: null,
  manifestPackages: null,
  manifestWeightKg: null,
  damagedPackages: 0,
  remark: null,
  photoUrls: [],
  deliveredPackages: 0,
};

/** A tallied line as the shed keeps it. The manifest, not the tally, says what was expected. */
export function cargoLineOf({ manifestLineId, ...tallied }, expected) {
  const line = { ...BLANK_LINE, ...tallied };
  if (expected) {
    const { houseBl, consignee, description, packages, weightKg } = expected;
    Object.assign(line, {
      houseBl,
      consignee,
      description,
      manifestPackages: packages,
      manifestWeightKg: weightKg,
    });
  }
  return { ...line, condition: conditionOf(line) };
}

/** The manifest line that each tallied line answers, and those that none does. A line that names none goes by its marks. */
function againstManifest(lines, manifestLines) {
  const awaited = new Map(manifestLines.map((line) => [line.id, line]));
  const take = (expected) => (awaited.delete(expected?.id) ? expected : undefined);
  const byMarks = ({ manifestLineId, marks }) =>
    manifestLineId ? undefined : [...awaited.values()].find((expected) => expected.marks === marks);
  const answered = lines
    .map((line) => take(awaited.get(line.manifestLineId)))
    .map((expected, index) => expected ?? take(byMarks(lines[index])));
  return { answered, missing: [...awaited.values()] };
}

export function judgeDestuff(visit, tally, now) {
  const start = judgeDestuffStart(visit);
  if (!start.ok) return start;
  const untimely = timingRefusal(tally.at, { now, notBefore: visit.gateInAt, step: 'the gate-in' });
  if (untimely) return untimely;
  if (tally.startedAt && isEarlierMinute(tally.at, tally.startedAt)) {
    return needs('startedAt', 'The start cannot be after the end.');
  }

  const { answered, missing } = againstManifest(tally.lines, visit.manifestLines);
  if (missing.length) {
    const marks = listed(missing.map((line) => line.marks));
    return refuse(
      'LINES_MISSING',
      `Account for ${counted(missing.length, 'more manifested line')}: ${marks}.`,
    );
  }
  const unmanifested = visit.manifestLines.length ? { manifestPackages: 0 } : {};
  const cargoLines = tally.lines.map((line, index) =>
    cargoLineOf({ ...line, ...unmanifested, lineNo: index + 1 }, answered[index]),
  );
  const flags = [...visit.flags, ...flagsOf(visit, tally)];
  return advance(visit, 'DESTUFF', { cargoLines, flags, destuffedAt: tally.at });
}

/** Judges an admin's correction of a line, or the addition of a missed one. */
export function judgeAmendment(visit, amendment, now) {
  if (visit.status === 'HOLD' || !visit.destuffedAt) return notAllowed(statusReason(visit));
  const before = visit.cargoLines.find(({ id }) => id === amendment.id);
  if (!before && visit.cargoLines.length >= LIMITS.tallyLines) {
    return refuse('TOO_MANY_LINES', `A tally can have up to ${counted(LIMITS.tallyLines, 'line')}.`);
  }
  const added = {
    lineNo: visit.cargoLines.length + 1,
    manifestPackages: visit.cargoLines.some((line) => line.manifestPackages) ? 0 : null,
  };
  // A condition that the old counts implied is worked out again. One that the tally stated stands.
  const wasImplied = before && conditionOf({ ...before, condition: 'GOOD' }) === before.condition;
  const line = cargoLineOf({ ...(before ?? added), ...(wasImplied && { condition: 'GOOD' }), ...amendment });
  if (line.damagedPackages > line.packages)
    return needs('damagedPackages', 'More are damaged than were received.');
  if (line.packages < line.deliveredPackages) {
    return refuseField(
      'BELOW_DELIVERED',
      'packages',
      `The count cannot go below the ${line.deliveredPackages} already delivered.`,
    );
  }
  const lines = before
    ? visit.cargoLines.map((other) => (other === before ? line : other))
    : [...visit.cargoLines, line];
  if (!lines.some(({ packages }) => packages)) {
    return refuseField('NOTHING_RECEIVED', 'packages', 'A de-stuff needs at least one received package.');
  }
  return { ...changeOf(visit, { ...visit, ...cargoStateOf(lines, visit.deliveredAt ?? now) }), line };
}
