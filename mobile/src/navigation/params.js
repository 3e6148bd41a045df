import { AUDITED_RECORDS, FLAG_KINDS, LOAD_TYPES, STATUSES } from '@tallyshed/domain/vocabulary';

// These do without the shared schemas, whose library stays out of the first download.
const among = (words) => (value) => Object.hasOwn(words, value);
const isId = (value) => /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(value);
const isDay = (value) => value.startsWith('20') && new Date(value).toJSON()?.slice(0, 10) === value;

const FILTERS = {
  Containers: {
    status: among(STATUSES),
    loadType: among(LOAD_TYPES),
    from: isDay,
    to: isDay,
    deliveredFrom: isDay,
  },
  Attention: { kind: among(FLAG_KINDS) },
  AuditLog: { userId: isId, entity: among(AUDITED_RECORDS), from: isDay, to: isDay },
};

/** A route's parameters without those that mean nothing, as from a mangled link or a half-typed date. */
export const soundParamsOf = (name, params = {}) =>
  Object.fromEntries(
    Object.entries(params).filter(
      ([param, value]) => typeof value === 'string' && (FILTERS[name]?.[param]?.(value) ?? true),
    ),
  );
