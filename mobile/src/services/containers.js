import { patch, post } from './http.js';
import { FOLLOWS } from './reads.js';

export const containerList = (query) => ({ path: '/containers', query, follows: [FOLLOWS.work] });
export const containerDetail = (id) => ({
  path: `/containers/${encodeURIComponent(id)}`,
  follows: [FOLLOWS.visit(id)],
});

export const addContainer = (body) => post('/containers', body);
export const editContainer = (id, body) => patch(`/containers/${id}`, body);
export const withdrawContainer = (id, body) => post(`/containers/${id}/withdraw`, body);
export const acknowledge = (id, body) => post(`/containers/${id}/acknowledgements`, body);
