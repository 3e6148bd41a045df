import { patch, post, remove } from './http.js';

export const addManifestLine = (containerId, body) => post(`/containers/${containerId}/manifest-lines`, body);
export const editManifestLine = (id, body) => patch(`/manifest-lines/${id}`, body);
export const removeManifestLine = (id) => remove(`/manifest-lines/${id}`);

export const moveLine = (id, body) => post(`/cargo-lines/${id}/move`, body);
export const amendLine = (id, body) => patch(`/cargo-lines/${id}`, body);
export const addMissedLine = (containerId, body) => post(`/containers/${containerId}/cargo-lines`, body);
