import {expect, test} from 'vitest';
import {unitSchema} from '../src/forms/fieldSchemas.js';

test.each([
  ['м2', 'м²'],
  [' m3 ', 'm³'],
  ['м20', 'м20'],
])('stores the typed unit "%s" as "%s"', (text, expectedUnit) => {
  expect(unitSchema.parse(text)).toBe(expectedUnit);
});
