import { patch, post } from './http.js';

export const fileEntry = (body) => post('/customs-entries', body);
export const editEntry = (id, body) => patch(`/customs-entries/${id}`, body);
export const voidEntry = (id, body) => post(`/customs-entries/${id}/void`, body);
export const releaseHold = (containerId, body) => post(`/containers/${containerId}/release`, body);
export const requestDelivery = (containerId, body) =>
  post(`/containers/${containerId}/delivery-requests`, body);
