import { LIMITS } from '@tallyshed/domain/limits';
import * as z from 'zod';
import { readVisit } from '../containers/visits.js';
import { found, newId } from '../db/rows.js';
import { Download } from '../http/downloads.js';
import { notFound, Refusal } from '../http/errors.js';
import { uploadUrlOf } from './attach.js';
import { checkedImage } from './images.js';

async function upload({ db, files, file, user, now }) {
  const { bytes, mediaType } = await checkedImage(file);
  const id = newId();
  await db.insertInto('uploads').values({ id, userId: user.id, mediaType, createdAt: now }).execute();
  await files.save(id, bytes).catch((error) => {
    const cause = ['ENOSPC', 'EDQUOT'].includes(error.code)
      ? 'its disk is full'
      : `its folder cannot be written (${error.code})`;
    throw new Refusal(503, 'UPLOADS_AWAY', `The server cannot store photos just now: ${cause}.`);
  });
  return { url: uploadUrlOf(id) };
}

async function download(call) {
  const { id, userId, attachedAt, containerId, mediaType } = await found(
    call.db.selectFrom('uploads').selectAll().where('id', '=', call.params.id),
  );
  if (containerId) await readVisit(call, containerId);
  const bytes = (attachedAt || userId === call.user.id) && (await call.files.read(id));
  if (!bytes) throw notFound();
  return new Download(bytes, mediaType);
}

export function uploadRoutes(api) {
  const reply = z.object({ url: z.string() });
  const summary = 'Upload a JPEG, PNG or WebP image as the multipart field `file`';
  api.post('/uploads', { may: 'upload', summary, fileBytes: LIMITS.uploadBytes, reply, status: 201 }, upload);
  api.get(
    '/uploads/:id',
    { may: 'seeContainers', summary: 'An image, for those who may see its record', produces: 'image/*' },
    download,
  );
}
