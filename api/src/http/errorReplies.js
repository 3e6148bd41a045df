import { isDatabaseAway } from '../db/connect.js';
import { badInput, notFound, Refusal } from './errors.js';

const UNIQUE_VIOLATION = '23505';

const DUPLICATES = {
  containers_arrival: ['number', 'This container is already recorded for that arrival date.'],
  containers_current_visit: ['number', 'This container already has a visit that has not gated out.'],
  customs_entries_bill: ['beNumber', 'This container already has an entry with that number.'],
  cargo_lines_pkey: ['lines', 'Each line needs an id of its own.'],
  users_email: ['email', 'Someone already has an account with this address.'],
  cha_firms_licence: ['licenceNo', 'Another firm has this licence number.'],
  yard_blocks_code: ['code', 'Another block has this code.'],
};

function invalidRequest({ validation, validationContext }) {
  if (validationContext === 'params') return notFound();
  const fields = {};
  for (const { instancePath, message } of validation.slice(0, 100)) {
    fields[instancePath.slice(1).replaceAll('/', '.') || validationContext] ??= message;
  }
  return badInput(fields);
}

/** What to tell the caller about any error. */
export function refusalOf(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidRequest(error);
  if (error.code === UNIQUE_VIOLATION && DUPLICATES[error.constraint]) {
    const [field, message] = DUPLICATES[error.constraint];
    return new Refusal(409, 'DUPLICATE', message, { fields: { [field]: message } });
  }
  if (error.statusCode === 413) return new Refusal(413, 'TOO_LARGE', 'This request is too large.');
  if (error.statusCode < 500)
    return new Refusal(400, 'BAD_INPUT', `The request could not be read: ${error.message}`);
  if (isDatabaseAway(error))
    return new Refusal(503, 'DATABASE_AWAY', "The station's database is not answering. Try again shortly.");
  return new Refusal(500, 'SERVER_FAULT', 'Something went wrong on the server. Nothing was saved.');
}

export function replyToError(error, request, reply) {
  const { status, body } = refusalOf(error);
  if (status >= 500) request.log.error({ err: error }, body.code);
  reply.removeHeader('content-disposition').type('application/json').code(status).send(body);
}
