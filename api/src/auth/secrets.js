import { createHmac, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** Keyed, so that a copy of the database alone cannot be used to work out a short code. */
export const hashOf = ({ settings }, secret) =>
  createHmac('sha256', settings.appSecret).update(secret).digest('base64url');

export const minutesFrom = (now, minutes) => new Date(Date.parse(now) + minutes * 60_000).toISOString();

export const daysBefore = (now, days) => minutesFrom(now, -days * 24 * 60);
