import { post } from './http.js';

const PATHS = { movement: 'movements', destuff: 'destuff', delivery: 'deliveries' };

/** A queue entry's id is its idempotency key, for life. */
export const recordEntry = ({ id, kind, containerId, body }) => ({
  ...post(`/containers/${containerId}/${PATHS[kind]}`, body),
  key: id,
});

export const voidRecord = (kind, id, body) =>
  post(`/${kind === 'destuff' ? 'destuffs' : PATHS[kind]}/${id}/void`, body);

export function uploadPhoto(file) {
  const form = new FormData();
  form.append('file', file);
  return post('/uploads', form);
}

export const attachPhoto = ({ recordId }, { lineId, url }) =>
  post(lineId ? `/cargo-lines/${lineId}/photos` : `/movements/${recordId}/photos`, { photoUrls: [url] });

export const isUploaded = (photo) => photo.startsWith('/');

export const uploadPathOf = (url) => `/uploads/${url.split('/').pop()}`;
