import { MESSAGES } from './words.js';

/**
 * Every rule answers `{ ok: true, ... }` or `{ ok: false, code, message, reason, fields? }`.
 * `message` is what the server says; `reason` explains a disabled button.
 */
export const allow = (result) => ({ ok: true, ...result });

export const refuse = (code, message, more) => ({ ok: false, code, message, reason: message, ...more });

export const refuseField = (code, field, message) => refuse(code, message, { fields: { [field]: message } });

export const notAllowed = (reason) => refuse('NOT_ALLOWED', MESSAGES.notAllowed, { reason });

export const forbid = (message) => refuse('FORBIDDEN', message);

export const needs = (field, message) => refuseField('BAD_INPUT', field, message);
