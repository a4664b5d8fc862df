import {describe, expect, test} from 'vitest';
import {
  formatDateText,
  parseDateText,
  parseTimeText,
} from '../src/components/fields/dateTimeText';

const TODAY = '2027-01-18';

describe('parseDateText', () => {
  test.each([
    ['05.03.2026', '2026-03-05'],
    ['5.3.26', '2026-03-05'],
    [' 5/3/2026 ', '2026-03-05'],
    ['5,3,2026', '2026-03-05'],
    ['05032026', '2026-03-05'],
    ['05.03', '2027-03-05'],
    ['29.02.2028', '2028-02-29'],
  ])('parses %j to %s', (text, expectedDate) => {
    expect(parseDateText(text, TODAY)).toBe(expectedDate);
  });

  test.each(['29.02.2027', '01.13.2027', '01.01.1999', '01.01.202', 'завтра'])(
    'returns the invalid text %j unchanged',
    text => {
      expect(parseDateText(text, TODAY)).toBe(text);
    },
  );

  test('returns null for blank text', () => {
    expect(parseDateText('  ', TODAY)).toBeNull();
  });
});

describe('formatDateText', () => {
  test('puts the day first', () => {
    expect(formatDateText('2027-03-05')).toBe('05.03.2027');
  });

  test('returns invalid text unchanged', () => {
    expect(formatDateText('31-02-2027')).toBe('31-02-2027');
  });
});

describe('parseTimeText', () => {
  test.each([
    ['9', '09:00'],
    ['930', '09:30'],
    ['130', '01:30'],
    ['9.30', '09:30'],
    ['23:59', '23:59'],
    ['0000', '00:00'],
  ])('parses %j to %s', (text, expectedTime) => {
    expect(parseTimeText(text)).toBe(expectedTime);
  });

  test.each(['24:00', '9:60', '9:3', 'утром'])(
    'returns the invalid text %j unchanged',
    text => {
      expect(parseTimeText(text)).toBe(text);
    },
  );

  test('returns null for blank text', () => {
    expect(parseTimeText('')).toBeNull();
  });
});
