import { LIMITS } from '@tallyshed/domain/limits';
import { sql } from 'kysely';
import { isAnyOf } from '../db/rows.js';
import { badInput, Refusal } from '../http/errors.js';

export const uploadUrlOf = (id) => `/api/v1/uploads/${id}`;

export const uploadIdOf = (url) => url.split('/').pop();

/**
 * Ties the uploads in `{ field: urls }` to a container, which from then on decides who sees them.
 * Only the uploader may attach one, apart from those that the record has `already`.
 */
export async function attachUploads({ db, user, now }, named, containerId, already = []) {
  const [[field, urls = []]] = Object.entries(named);
  const ids = [...new Set(urls)].filter((url) => !already.includes(url)).map(uploadIdOf);
  if (!ids.length) return;
  const attached = await db
    .updateTable('uploads')
    .set({ attachedAt: now, containerId })
    .where(isAnyOf('id', ids))
    .where('userId', '=', user.id)
    .where(sql`(attached_at is null or container_id is not distinct from ${containerId})`)
    .executeTakeFirst();
  if (attached.numUpdatedRows < ids.length) {
    const message = 'A photo is not one that you uploaded for this record. Add it again.';
    throw new Refusal(400, 'UNKNOWN_UPLOAD', message, { fields: { [field]: message } });
  }
}

/** Adds photos to a movement or cargo line that was sent ahead of them. */
export async function addPhotos(call, table, { id, containerId }) {
  const thisRecord = (query) => query.where('id', '=', id);
  const before = await thisRecord(call.db.selectFrom(table).select('photoUrls')).executeTakeFirstOrThrow();
  const photoUrls = [...new Set([...before.photoUrls, ...call.body.photoUrls])];
  if (photoUrls.length > LIMITS.photos) throw badInput({ photoUrls: `Use at most ${LIMITS.photos} photos.` });
  await attachUploads(call, { photoUrls }, containerId, before.photoUrls);
  return thisRecord(call.db.updateTable(table).set({ photoUrls })).returningAll().executeTakeFirstOrThrow();
}
