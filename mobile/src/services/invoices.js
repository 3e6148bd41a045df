import { patch, post, put } from './http.js';
import { FOLLOWS } from './reads.js';

const follows = [FOLLOWS.work, FOLLOWS.setup];

export const invoiceList = (query) => ({ path: '/invoices', query, follows });
export const toBillList = (query) => ({ path: '/to-bill', query, follows });
export const invoiceDetail = (id) => ({ path: `/invoices/${encodeURIComponent(id)}`, follows });
export const tariffList = () => ({ path: '/tariffs', follows: [FOLLOWS.setup] });

export const raiseInvoice = (body) => post('/invoices', body);
export const changeInvoice = (id, body) => patch(`/invoices/${id}`, body);
export const waiveStorage = (containerId, body) => post(`/containers/${containerId}/waivers`, body);
export const replaceTariff = (body) => put('/tariffs', body);
