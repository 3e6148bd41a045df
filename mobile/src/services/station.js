import { patch, post, remove } from './http.js';
import { FOLLOWS } from './reads.js';

export const stationChoices = () => ({ path: '/station/choices', follows: [FOLLOWS.setup] });
export const listItems = () => ({ path: '/list-items', follows: [FOLLOWS.setup] });
export const auditLog = (query) => ({ path: '/audit-events', query, follows: [FOLLOWS.work, FOLLOWS.setup] });
export const dashboard = () => ({ path: '/dashboard', follows: [FOLLOWS.work] });

export const editStation = (body) => patch('/station', body);
export const skipStep = (body) => post('/station/checklist', body);
export const sendTestMail = () => post('/station/test-mail');

export const addBlock = (body) => post('/yard-blocks', body);
export const editBlock = (id, body) => patch(`/yard-blocks/${id}`, body);
export const removeBlock = (id) => remove(`/yard-blocks/${id}`);

export const addListItems = (body) => post('/list-items', body);
export const retireListItems = (body) => patch('/list-items', body);
