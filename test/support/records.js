import { uploadIdOf } from '../../api/src/uploads/attach.js';
import { uploadPhoto } from './files.js';

/** A box with one of every kind of record. `ids` has the id of each, under the first word of its routes. */
export async function boxWithEverything(station, fields) {
  const added = await station.boxAt('IN_TRANSIT', { loadType: 'LCL', ...fields });
  const photo = await uploadPhoto(station.operator);
  const gateIn = await station.move(added, 'GATE_IN', { photoUrls: [photo] });
  const [expected] = await station.manifest(added, 1);
  const entry = await station.customs(added, 'OUT_OF_CHARGE');
  const [line] = (await station.destuff(added)).cargoLines;
  const invoice = await station.invoice(added);
  const delivery = await station.deliver(added, { cargoLineId: line.id, packages: 1 });
  const box = await station.read(added);
  const ids = {
    containers: box.id,
    movements: gateIn.id,
    uploads: uploadIdOf(photo),
    'manifest-lines': expected.id,
    'customs-entries': entry.id,
    destuffs: box.destuffs[0].id,
    'cargo-lines': line.id,
    invoices: invoice.id,
    deliveries: delivery.id,
  };
  return { box, ids };
}

export const kindOf = ({ path }) => path.split('/')[1];
