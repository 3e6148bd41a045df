import { gateOutOf, judgeDelivery, judgeDeliveryRequest } from '@tallyshed/domain/delivery';
import { newDelivery } from '@tallyshed/domain/schemas/cargo';
import { deliveryRequest } from '@tallyshed/domain/schemas/customs';
import { dateInWords } from '@tallyshed/domain/stationTime';
import { counted } from '@tallyshed/domain/words';
import { saveDelivered, withLines } from '../cargo/lines.js';
import { commitChange, lockVisit } from '../containers/visits.js';
import { nextNumber } from '../db/counters.js';
import { insertOne, newId } from '../db/rows.js';
import { allowed, badInput } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { insertMovement } from '../movements/routes.js';
import { readStationTime } from '../station/profile.js';

async function deliver(call) {
  const { db, user, now } = call;
  const asked = { id: newId(), at: now, ...call.body };
  const [visit] = await withLines(db, [await lockVisit(call, call.params.id)]);
  const change = allowed(judgeDelivery(visit, asked, now));

  const cargoLine = asked.cargoLineId ? await saveDelivered(db, change.visit, asked.cargoLineId) : undefined;
  const gatePassNo = await nextNumber(call, 'GP');
  const delivery = await insertOne(db, 'deliveries', {
    ...asked,
    gatePassNo,
    containerId: visit.id,
    userId: user.id,
    receivedAt: now,
  });
  if (!cargoLine)
    await insertMovement(call, visit, { ...gateOutOf(delivery), id: newId(), deliveryId: delivery.id });

  const load = cargoLine ? `${counted(delivery.packages, 'package')} of ${cargoLine.marks}` : 'the container';
  const summary = `delivered ${load} to ${delivery.recipient} on gate pass ${gatePassNo}`;
  const event = { entity: 'delivery', entityId: delivery.id, action: 'DELIVERED', summary };
  const { cargoLines, manifestLines, ...container } = await commitChange(call, visit, change, event);
  return { ...delivery, container, cargoLine };
}

async function requestDelivery(call) {
  const { date, note } = call.body;
  const visit = await lockVisit(call, call.params.id);
  if (date < (await readStationTime(call.db)).dayOf(call.now))
    throw badInput({ date: 'Ask for today or a later day.' });
  const change = allowed(judgeDeliveryRequest(visit, { date, note, by: call.user.name, at: call.now }));
  const event = {
    action: 'DELIVERY_REQUESTED',
    summary: `requested delivery on ${dateInWords(date)}`,
    reason: note,
  };
  return commitChange(call, visit, change, event);
}

export function deliveryRoutes(api) {
  api.post(
    '/containers/:id/deliveries',
    {
      may: 'handleContainers',
      summary: 'Deliver the box, or packages of a line',
      body: newDelivery,
      reply: replies.delivery,
      status: 201,
    },
    deliver,
  );
  api.post(
    '/containers/:id/delivery-requests',
    {
      may: 'fileCustoms',
      summary: 'Ask for a delivery date',
      body: deliveryRequest,
      reply: replies.container,
      status: 201,
    },
    requestDelivery,
  );
}
