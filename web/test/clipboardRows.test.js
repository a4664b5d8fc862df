import {expect, test} from 'vitest';
import {
  hasSeveralCells,
  splitClipboardText,
} from '../src/pages/estimate/table/clipboardRows';

test('one copied cell is ordinary text', () => {
  expect(hasSeveralCells('Tiling\r\n')).toBe(false);
});

test('a quoted cell keeps its line break', () => {
  expect(splitClipboardText('"Tiling\nof walls"\t2\r\nPaint\t3\r\n')).toEqual([
    ['Tiling\nof walls', '2'],
    ['Paint', '3'],
  ]);
});

test('a cell that starts with a quote does not absorb the following rows', () => {
  expect(splitClipboardText('"Knauf" board\t2\nPaint\t3\n')).toEqual([
    ['"Knauf" board', '2'],
    ['Paint', '3'],
  ]);
});

test('3,000 rows are accepted', () => {
  expect(splitClipboardText('Paint\t3\n'.repeat(3000))).toHaveLength(3000);
});

test.each([
  ['3,001 rows', 'Paint\t3\n'.repeat(3001)],
  ['51 columns', '1\t'.repeat(51)],
])('%s are refused', (_name, text) => {
  expect(splitClipboardText(text)).toBeNull();
});
