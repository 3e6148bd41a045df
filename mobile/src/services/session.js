import { post } from './http.js';
import { FOLLOWS } from './reads.js';

export const SIGN_IN_PAGE = '/auth/authorize';

export const openSession = (grant) => post('/auth/session', grant);
export const closeSession = () => post('/auth/logout');
export const ownAccount = () => ({ path: '/me', follows: [FOLLOWS.setup] });
export const changesSince = (cursor) => ({ path: '/refresh', query: { cursor } });
