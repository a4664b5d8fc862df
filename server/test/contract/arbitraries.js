// Generates values for a JSON schema: some at its bounds, and some that ignore it.
import fc from 'fast-check';

const EDGE_VALUES = [
  ...[null, undefined, true, [], {}, [null], [[]], {toString: 1}],
  ...[0, -1, 0.5, 1e-7, 2 ** 15, 2 ** 31, 2 ** 53, 1e308],
  ...[
    '',
    ' ',
    'a\0b',
    '\ud800',
    '😀',
    '%',
    '?',
    "'; --",
    '\\',
    '{"a"}',
    '../..',
    '__proto__',
    'constructor',
  ],
  ...[
    '2027-02-30',
    '0000-01-01',
    '2000-01-01',
    '2099-12-31',
    '24:00',
    '+70000000',
  ],
  ...[
    '1970-01-01T00:00:00+03:00',
    '2999-12-31T23:59:59.999999999Z',
    '2027-01-01T00:00:00+23:59',
  ],
  ...['00000000-0000-0000-0000-000000000000', '999999999999999:'],
];

function createBoundaryArbitraries({
  enum: options,
  minimum,
  maximum,
  maxLength,
  items,
  properties,
}) {
  const bounds = [minimum, maximum].filter(bound => bound !== undefined);
  const values = [
    ...(options ?? []),
    ...bounds.flatMap(bound => [bound - 1, bound, bound + 1]),
    ...(maxLength ? ['я'.repeat(maxLength), 'я'.repeat(maxLength + 1)] : []),
  ];
  const propertyArbitraries = Object.entries(properties ?? {}).map(
    ([name, schema]) => [name, createValueArbitrary(schema)],
  );
  return [
    values.length > 0 && fc.constantFrom(...values),
    items && fc.array(createValueArbitrary(items), {maxLength: 3}),
    properties &&
      fc.record(Object.fromEntries(propertyArbitraries), {requiredKeys: []}),
  ].filter(Boolean);
}

export function createValueArbitrary(schema) {
  return fc.oneof(
    fc.constantFrom(...EDGE_VALUES),
    fc.jsonValue({maxDepth: 2}),
    fc.string({unit: 'binary'}),
    ...createBoundaryArbitraries(schema),
  );
}

/** Returns the values of createValueArbitrary as text that a URL can encode. */
export function createTextArbitrary(schema) {
  return createValueArbitrary(schema).map(value =>
    typeof value === 'string'
      ? value.toWellFormed()
      : (JSON.stringify(value) ?? ''),
  );
}
