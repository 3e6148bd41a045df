import { balanceOf, cargoStateOf } from './cargo.js';
import { deliveryGateOf } from './deliveryGate.js';
import { timingRefusal } from './elapsed.js';
import { movementTimingRefusal, traceOf } from './movements.js';
import { advance, statusAfter, statusReason } from './statusFlow.js';
import { allow, notAllowed, refuse, refuseField } from './verdict.js';
import { counted } from './words.js';

function whyNot(visit) {
  if (visit.status === 'IN_YARD') return deliveryGateOf(visit).customs.reason;
  if (visit.status === 'CLEARED') return 'Packages are delivered after de-stuffing.';
  if (visit.status === 'DESTUFFED') return 'A de-stuffed load is delivered line by line.';
  return statusReason(visit);
}

/** Whether anything could leave now: the box itself, or packages once it is de-stuffed. */
export function judgeDeliveryStart(visit, byLine = Boolean(visit.destuffedAt)) {
  if (!statusAfter(visit, byLine ? 'DELIVER_PACKAGES' : 'DELIVER_BOX')) return notAllowed(whyNot(visit));
  const { customs, invoice } = deliveryGateOf(visit);
  if (!customs.open) return refuse('NOT_CLEARED', customs.reason);
  return invoice.open ? allow() : refuse('NOT_PAID', invoice.reason);
}

/** The gate-out movement that the delivery of a whole box writes. */
export const gateOutOf = ({ at, recipient, vehicleNo }) => ({
  type: 'GATE_OUT',
  at,
  location: recipient,
  truckNo: vehicleNo,
});

function deliverBox(visit, delivery, now) {
  const left = { ...traceOf(visit, gateOutOf(delivery)), deliveredAt: delivery.at, deliveryRequest: null };
  return movementTimingRefusal(visit, delivery.at, now) ?? advance(visit, 'DELIVER_BOX', left);
}

function deliverPackages(visit, { cargoLineId, packages, at }, now) {
  const line = visit.cargoLines.find(({ id }) => id === cargoLineId);
  if (!line) return refuseField('NO_SUCH_LINE', 'cargoLineId', 'That cargo line is not in this container.');
  if (packages > balanceOf(line)) {
    return refuseField(
      'OVER_BALANCE',
      'packages',
      `This line has only ${counted(balanceOf(line), 'package')} left.`,
    );
  }
  const delivered = { ...line, deliveredPackages: line.deliveredPackages + packages };
  const lines = visit.cargoLines.map((other) => (other === line ? delivered : other));
  return (
    timingRefusal(at, { now, notBefore: visit.destuffedAt, step: 'the de-stuffing' }) ??
    advance(visit, 'DELIVER_PACKAGES', { ...cargoStateOf(lines, at), deliveryRequest: null })
  );
}

export function judgeDelivery(visit, delivery, now) {
  const start = judgeDeliveryStart(visit, Boolean(delivery.cargoLineId));
  if (!start.ok) return start;
  return (delivery.cargoLineId ? deliverPackages : deliverBox)(visit, delivery, now);
}

/** A CHA may ask for a date until the load has gone. It changes no status. */
export function judgeDeliveryRequest(visit, deliveryRequest) {
  if (visit.status === 'DELIVERED' || visit.withdrawnAt) return notAllowed(statusReason(visit));
  return allow({ visit: { ...visit, deliveryRequest }, steps: [] });
}
