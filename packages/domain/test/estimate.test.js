import {describe, expect, test} from 'vitest';
import {
  getVariantLines,
  getVariantName,
  getVariantNumbers,
  groupLinesBySection,
} from '../src/estimate.js';
import {buildOrderGroup, buildWorkLine} from './builders.js';

describe('variants and sections', () => {
  test('orders the lines of a variant by sort, then id', () => {
    const lines = [
      buildWorkLine({id: 'a', sort: 2}),
      buildWorkLine({id: 'c', sort: 1}),
      buildWorkLine({id: 'b', sort: 1}),
      buildWorkLine({id: 'd', variant: 2}),
    ];

    expect(getVariantLines(lines, 1).map(line => line.id)).toEqual([
      'b',
      'c',
      'a',
    ]);
  });

  test('groups lines under the first occurrence of their section', () => {
    const sections = groupLinesBySection([
      buildWorkLine({section: 'Стены', price_kopecks: 100}),
      buildWorkLine({section: 'Пол', price_kopecks: 20}),
      buildWorkLine({section: 'Стены', price_kopecks: 3}),
    ]);

    expect(sections).toMatchObject([
      {section: 'Стены', subtotalKopecks: 103},
      {section: 'Пол', subtotalKopecks: 20},
    ]);
  });

  test('lists the selected, the named and the filled variants', () => {
    const group = buildOrderGroup({
      order: {variant_names: {10: 'Премиум'}},
      workLines: [buildWorkLine({variant: 2})],
    });

    expect(getVariantNumbers(group)).toEqual([1, 2, 10]);
  });

  test('numbers a variant that has no name', () => {
    expect(getVariantName(buildOrderGroup(), 70_215, 'ru')).toBe('Вариант 2');
  });
});
