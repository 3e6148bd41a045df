import { patch, post } from './http.js';
import { FOLLOWS } from './reads.js';

export const userList = () => ({ path: '/users', follows: [FOLLOWS.setup] });

export const inviteUser = (body) => post('/users/invite', body);
export const editUser = (id, body) => patch(`/users/${id}`, body);
export const inviteAgain = (id) => post(`/users/${id}/invite`);
export const endSessions = (id) => post(`/users/${id}/end-sessions`);

export const addFirm = (body) => post('/cha-firms', body);
export const editFirm = (id, body) => patch(`/cha-firms/${id}`, body);
