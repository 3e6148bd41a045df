import fc from 'fast-check';
import * as z from 'zod';

/** Right and wrong values, worked out from a route's own schema. */

export const shapeOf = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

const choicesOf = (shape) =>
  shape.anyOf?.flatMap(choicesOf) ?? [shape.type].flat().map((type) => ({ ...shape, type }));

function kindOf(shape) {
  const [first, second] = choicesOf(shape).filter(({ type }) => type !== 'null');
  return { ...first, kind: second ? 'decimal' : first.enum ? 'enum' : (first.format ?? first.type) };
}

const NEVER_TEXT = ['a\0b', '\ud800', 'x'.repeat(9000), { nested: {} }, [[]]];
const NEVER_NUMBER = [...NEVER_TEXT, true, -1, 1e308, 2 ** 53, 'ten'];

const WRONG = {
  string: [...NEVER_TEXT, 7, true],
  enum: [...NEVER_TEXT, 0, '', 'constructor'],
  uuid: [...NEVER_TEXT, 7, '', '123', "' or '1'='1"],
  date: [...NEVER_TEXT, 20270101, '2027-02-29', '2027-13-01', '0000-00-00', '9999-12-31'],
  'date-time': [
    ...NEVER_TEXT,
    0,
    '2027-02-30T10:00:00Z',
    '2027-01-01T25:00:00Z',
    '2027-01-01T10:00:00+99:99',
    '0001-01-01T00:00:00Z',
  ],
  integer: [...NEVER_NUMBER, 1.5],
  decimal: [...NEVER_NUMBER, 'NaN', 'Infinity', '1e9', '0.0000001', '9'.repeat(30)],
  boolean: [...NEVER_TEXT, 'true', 1],
  array: ['x', 7, {}, Array(20_000).fill(0)],
  object: ['x', 7, []],
};

/** `{ field, spoil }` for each wrong value of each field at any depth. `spoil` puts it into a right value. */
export function mistakesIn(shape, path = []) {
  const { kind, properties, items } = kindOf(shape);
  const inner = Object.entries(items ? { 0: items } : (properties ?? {})).flatMap(([key, part]) =>
    mistakesIn(part, [...path, key]).map(({ spoil, ...mistake }) => ({
      ...mistake,
      spoil: (right) => (items ? [spoil(right?.[0])] : { ...right, [key]: spoil(right?.[key]) }),
    })),
  );
  const here = WRONG[kind === 'number' ? 'integer' : kind] ?? NEVER_TEXT;
  return [...here.map((wrong) => ({ field: path.join('.'), wrong, spoil: () => wrong })), ...inner];
}

const AWKWARD = [
  'A1',
  "O'Hara; --",
  '<b>&amp;</b>',
  '=1+1',
  '100%_\\',
  '{"a":1}',
  '{a,"b}',
  '__proto__',
  'null',
  '$1 ?',
  'a\r\nb',
  'Zoë 货物 📦',
];

/** Values that the schema allows, at its edges. `known` gives arbitraries for fields by name. */
export function awkwardValuesOf(shape, known) {
  const { kind, properties, required = [], items, ...limits } = kindOf(shape);
  if (limits.const) return fc.constant(limits.const);
  if (kind === 'array') return fc.array(awkwardValuesOf(items, known), { maxLength: 2 });
  if (kind === 'object') {
    const fields = Object.entries(properties).map(([name, part]) => [
      name,
      known[name] ?? awkwardValuesOf(part, known),
    ]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: required });
  }
  const edges = {
    enum: limits.enum,
    uuid: ['ffffffff-ffff-ffff-ffff-ffffffffffff'],
    date: ['2000-01-01', '2028-02-29', '2099-12-31'],
    'date-time': ['2000-01-01T00:00:00Z', '2099-12-31T23:59:59.999999+14:00'],
    integer: [limits.minimum, limits.minimum + 1, limits.maximum],
    number: [1, 500],
    decimal: ['0', 0.01, '100', '99999999.99'],
    boolean: [true, false],
  }[kind] ?? [...AWKWARD, 'ß'.repeat(Math.min(limits.maxLength ?? 1, 1000))];
  const values = fc.constantFrom(...edges);
  return choicesOf(shape).some(({ type }) => type === 'null') ? fc.option(values) : values;
}
