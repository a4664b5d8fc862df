import {describe, expect, test} from 'vitest';
import {
  buildSearchText,
  capitalizeText,
  createSearchPredicate,
  getAccusativeUnit,
  getInitials,
  normalizeText,
} from '../src/text.js';

const isMatch = (query, values) =>
  createSearchPredicate(query)(buildSearchText(values));

test('normalizes case, ё and white space', () => {
  expect(normalizeText('  Пётр\u00A0 ЁЛКИН\n')).toBe('петр елкин');
});

test('capitalizes only the first letter', () => {
  expect(capitalizeText('понедельник, 18 января')).toBe(
    'Понедельник, 18 января',
  );
});

test.each([
  ['Анна Петровна Соколова', 'АП'],
  ['ООО «Вектор»', 'В'],
  ['ёлкин', 'Ё'],
  ['—', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

describe('search', () => {
  const CLIENT_VALUES = [
    'Игорь Ёлкин',
    null,
    '+79123456789',
    'пр. Мира, 108, кв. 52',
  ];

  test.each(['', 'игорь', 'елкин', 'ЁЛК', 'мира игорь', '108', '108 52'])(
    'finds a client by "%s"',
    query => {
      expect(isMatch(query, CLIENT_VALUES)).toBe(true);
    },
  );

  test.each([
    '8 (912) 345-67-89',
    '+7 912 345',
    '67-89',
    '8912',
    '+7 9',
    '8 9',
    '\u202A+7 912 345-67-89\u202C',
    '345\u201167\u201189',
  ])('finds a phone number by %j', query => {
    expect(isMatch(query, ['+79123456789'])).toBe(true);
  });

  test('keeps a phone number listed while its first digits are typed', () => {
    expect(isMatch('89', ['+79005550142'])).toBe(true);
  });

  test.each(['игорь белов', '8913', '.*'])(
    'does not find a client by "%s"',
    query => {
      expect(isMatch(query, CLIENT_VALUES)).toBe(false);
    },
  );
});

test.each([
  ['смена', 'смену'],
  ['неделя', 'неделю'],
  ['рейс', 'рейс'],
  ['ч', 'час'],
  ['га', 'га'],
  ['пог. м', 'пог. м'],
])('getAccusativeUnit turns %s into %s', (unit, expectedUnit) => {
  expect(getAccusativeUnit(unit)).toBe(expectedUnit);
});
