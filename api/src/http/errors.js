import { MESSAGES } from '@tallyshed/domain/words';

/** An answer other than success, whose `message` a person reads. */
export class Refusal extends Error {
  constructor(status, code, message, more) {
    super(message);
    this.status = status;
    this.body = { code, message, ...more };
  }
}

export const notFound = () => new Refusal(404, 'NOT_FOUND', MESSAGES.notFound);

export const accessNotGranted = () => new Refusal(403, 'ACCESS_NOT_GRANTED', MESSAGES.accessNotGranted);

export function badInput(fields) {
  const [[field, message]] = Object.entries(fields);
  return new Refusal(400, 'BAD_INPUT', `${field}: ${message}`, { fields });
}

const STATUS_BY_CODE = { BAD_INPUT: 400, FORBIDDEN: 403 };

/** Passes on what a domain rule allowed, and throws what it refused. */
export function allowed(verdict) {
  if (verdict.ok) return verdict;
  const { code, message, reason, fields } = verdict;
  throw new Refusal(STATUS_BY_CODE[code] ?? 422, code, message, {
    fields,
    ...(reason !== message && { reason }),
  });
}

/** Routes whose `version` is optional check it only when it is sent. */
export function checkVersion(current, sent) {
  if (sent !== undefined && sent !== current) throw new Refusal(409, 'STALE_VERSION', MESSAGES.staleVersion);
}
