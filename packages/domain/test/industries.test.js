import {describe, expect, test} from 'vitest';
import {INDUSTRY_IDS, LANGUAGES} from '../src/enums.js';
import {
  getIndustryName,
  getStarterPriceItems,
  getStarterTaskTemplate,
  getWorkTypes,
} from '../src/industries.js';

const listTexts = (industryId, language) => [
  getIndustryName(industryId, language),
  getStarterTaskTemplate(industryId, language).name,
  ...getStarterTaskTemplate(industryId, language).steps,
  ...getStarterPriceItems(industryId, language).flatMap(item => [
    item.name,
    item.unit,
    item.work_type,
  ]),
];

describe.each(INDUSTRY_IDS)('%s', industryId => {
  test('has at least 20 starter price items', () => {
    expect(
      getStarterPriceItems(industryId, 'ru').length,
    ).toBeGreaterThanOrEqual(20);
  });

  test('gives each starter record its own key', () => {
    const keys = [
      ...getStarterPriceItems(industryId, 'ru'),
      getStarterTaskTemplate(industryId, 'ru'),
    ].map(record => record.key);

    expect([...new Set(keys)]).toEqual(keys);
  });

  test.each(LANGUAGES)('repeats no item name in %s', language => {
    const names = getStarterPriceItems(industryId, language).map(
      item => item.name,
    );

    expect([...new Set(names)]).toEqual(names);
  });

  test.each(LANGUAGES)('has every text in %s', language => {
    expect(listTexts(industryId, language).filter(text => !text)).toEqual([]);
  });

  test('has no Cyrillic letter in its English texts', () => {
    expect(listTexts(industryId, 'en').join(' ')).not.toMatch(/[а-яё]/i);
  });
});

test('returns a starter price item in kopecks with its work type', () => {
  expect(getStarterPriceItems('renovation', 'ru')).toContainEqual({
    key: 'tiling',
    name: 'Укладка плитки',
    unit: 'м²',
    price_kopecks: 240_000,
    work_type: 'Стены',
  });
});

test('lists work types in display order', () => {
  expect(getWorkTypes('construction', 'en')).toEqual([
    'Foundation',
    'Walls',
    'Floors',
    'Roof',
    'Facade',
  ]);
});
