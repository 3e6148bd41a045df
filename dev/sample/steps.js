import { sampleBox, sampleLine, sampleTruck } from './goods.js';

const INBOUND = ['PORT_LOADING', 'PORT_TO_CFS', 'GATE_IN'];

/** The station's work as calls to the real API, for the sample station and for tests. Each takes the box first. */
export function stepsAt({ admin, operator, accounts, cha, otherCha, firms, clock }) {
  let serial = 0;
  const today = () => clock().slice(0, 10);
  const read = (box) => admin.get(`/containers/${box.id}`);

  const add = (fields) =>
    operator.post('/containers', {
      ...sampleBox(++serial),
      loadType: 'FCL',
      chaFirmId: firms[0].id,
      arrivalDate: today(),
      ...fields,
    });

  function move(box, type, fields) {
    const location =
      { GATE_IN: `Y-${box.number.slice(4)}`, GATE_OUT: 'Empty depot' }[type] ?? 'East Quay Terminal';
    const truck = type !== 'YARD_SHIFT' && sampleTruck(Number(box.number.slice(6)));
    const seal = ['PORT_LOADING', 'GATE_IN'].includes(type) && { sealIntact: true };
    return operator.post(`/containers/${box.id}/movements`, { type, location, ...truck, ...seal, ...fields });
  }

  function customs(box, status, fields) {
    const agent = [cha, otherCha].find(({ user }) => user.chaFirmId === box.chaFirmId) ?? admin;
    const outOfChargeDate = status === 'OUT_OF_CHARGE' ? today() : undefined;
    const bill = {
      beNumber: box.number.slice(4),
      beDate: box.arrivalDate,
      dutyAmount: `${Number(box.number.slice(5, 10))}.00`,
    };
    return agent.post('/customs-entries', {
      containerId: box.id,
      ...bill,
      status,
      outOfChargeDate,
      ...fields,
    });
  }

  async function manifest(box, count, first = 0) {
    const lines = [];
    for (let index = 0; index < count; index++)
      lines.push(await operator.post(`/containers/${box.id}/manifest-lines`, sampleLine(first + index)));
    return lines;
  }

  /** Tallies the manifest as it stands, or one line of 10 if there is none. `found` changes lines by position. */
  async function destuff(box, found = []) {
    const { manifestLines } = await read(box);
    const expected = manifestLines.length ? manifestLines : [{ ...sampleLine(2), packages: 10 }];
    const lines = expected.map(({ id, ...line }, index) => ({
      ...line,
      manifestLineId: id,
      condition: 'GOOD',
      warehouseLoc: `S-0${(index % 9) + 1}`,
      ...found[index],
    }));
    return operator.post(`/containers/${box.id}/destuff`, { sealIntact: true, lines });
  }

  /** Raises an invoice and takes it as far as `status`. */
  async function invoice(box, status = 'PAID', fields) {
    let current = await accounts.post('/invoices', { containerId: box.id, ...fields });
    for (const next of {
      DRAFT: [],
      ISSUED: ['ISSUED'],
      PAID: ['ISSUED', 'PAID'],
      CANCELLED: ['ISSUED', 'CANCELLED'],
    }[status]) {
      const reason = next === 'CANCELLED' ? 'Billed to the wrong party' : undefined;
      current = await accounts.patch(`/invoices/${current.id}`, {
        version: current.version,
        status: next,
        reason,
      });
    }
    return current;
  }

  const deliver = (box, fields) =>
    operator.post(`/containers/${box.id}/deliveries`, {
      recipient: box.consignee,
      vehicleNo: sampleTruck(4).truckNo,
      ...fields,
    });

  /** A new box, taken by the shortest way to `status`. */
  async function boxAt(status, fields, movement) {
    const box = await add({ ...(status === 'DESTUFFED' && { loadType: 'LCL' }), ...fields });
    const moves = { AT_PORT: 0, LOADED: 1, IN_TRANSIT: 2 }[status] ?? 3;
    for (const type of INBOUND.slice(0, moves)) await move(box, type, movement);
    if (status === 'HOLD') await customs(box, 'HELD');
    if (['CLEARED', 'DESTUFFED', 'DELIVERED'].includes(status)) await customs(box, 'OUT_OF_CHARGE');
    if (status === 'DESTUFFED') await destuff(box);
    if (status === 'DELIVERED') await invoice(box).then(() => deliver(box));
    return read(box);
  }

  return { read, add, move, customs, manifest, destuff, invoice, deliver, boxAt };
}
