import {expect, test} from 'vitest';
import {
  buildVariantRemovalFields,
  canAddVariant,
  generateVariantNumber,
} from '../src/estimateVariants.js';
import {canInsertWorkLine} from '../src/plan.js';
import {buildOrder, buildOrderGroup, buildWorkLine} from './builders.js';

const buildVariantLines = variants =>
  variants.map(variant => buildWorkLine({variant}));

test('a new variant follows one that has lines but no name', () => {
  const group = buildOrderGroup({workLines: buildVariantLines([5_000_000])});

  expect(generateVariantNumber(group)).toBeGreaterThan(5_000_000);
});

test('no variant can be added after the tenth', () => {
  const workLines = buildVariantLines([2, 3, 4, 5, 6, 7, 8, 9, 10]);

  expect(canAddVariant(buildOrderGroup({workLines}))).toBe(false);
});

test('removing the selected variant selects the first remaining one', () => {
  const group = buildOrderGroup({
    order: {variant_names: {1: 'Standard', 3: 'Budget'}},
  });

  expect(buildVariantRemovalFields(group, 1)).toEqual({
    variant_names: {3: 'Budget'},
    selected_variant: 3,
  });
});

test.each([
  [1, true],
  [2, true],
  [3, false],
])(
  'after a downgrade with variant 2 selected, variant %i takes new lines: %s',
  (variant, expectedResult) => {
    expect(
      canInsertWorkLine(buildOrder({selected_variant: 2}), variant, {
        isPro: false,
      }),
    ).toBe(expectedResult);
  },
);
