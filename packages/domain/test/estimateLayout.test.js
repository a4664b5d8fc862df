import {describe, expect, test} from 'vitest';
import {getVariantLines} from '../src/estimate.js';
import {
  appendLines,
  copySection,
  insertLines,
  moveLineByOffset,
  moveLineToTarget,
  moveSectionByOffset,
  orderLinesBySection,
  renameSection,
} from '../src/estimateLayout.js';
import {buildWorkLine} from './builders.js';

const buildLine = (id, section, sort) =>
  buildWorkLine({id, name: id, section, sort});
const LINES = [
  buildLine('a', 'Walls', 1),
  buildLine('b', 'Walls', 2),
  buildLine('c', 'Floor', 3),
  buildLine('d', 'Floor', 4),
];

/** Describes `lines` in the order that another device derives from their stored fields. */
const describeStoredOrder = lines =>
  orderLinesBySection(getVariantLines([...lines].reverse(), 1))
    .map(line => `${line.section}/${line.name}`)
    .join(' ');
const listChangedNames = lines =>
  lines.filter(line => !LINES.includes(line)).map(line => line.name);

describe('adding lines', () => {
  test('numbers the first lines from 1', () => {
    expect(
      appendLines([], [buildLine('a', ''), buildLine('b', '')]).map(
        line => line.sort,
      ),
    ).toEqual([1, 2]);
  });

  test('puts a line at the end of its section and changes no other line', () => {
    const lines = appendLines(LINES, [buildLine('e', 'Walls')]);

    expect(describeStoredOrder(lines)).toBe(
      'Walls/a Walls/b Walls/e Floor/c Floor/d',
    );
    expect(listChangedNames(lines)).toEqual(['e']);
  });

  test('keeps keys distinct after 100 insertions at one position', () => {
    let lines = LINES;
    for (let index = 0; index < 100; index++) {
      lines = insertLines(lines, [buildLine(`new ${index}`, 'Walls')], 1);
    }

    expect(new Set(lines.map(line => line.sort)).size).toBe(104);
    expect(getVariantLines(lines, 1)).toEqual(lines);
  });
});

describe('moving a line', () => {
  test.each([
    ['b', -1, 'Walls/b Walls/a Floor/c Floor/d'],
    ['c', 1, 'Walls/a Walls/b Floor/d Floor/c'],
    ['b', 1, 'Walls/a Floor/b Floor/c Floor/d'],
    ['c', -1, 'Walls/a Walls/b Walls/c Floor/d'],
  ])(
    'moves %s by %i and changes only that line',
    (lineId, offset, expectedOrder) => {
      const lines = moveLineByOffset(LINES, lineId, offset);

      expect(describeStoredOrder(lines)).toBe(expectedOrder);
      expect(listChangedNames(lines)).toEqual([lineId]);
    },
  );

  test.each([
    ['a', -1],
    ['d', 1],
    ['deleted', 1],
  ])('ignores a move of %s by %i', (lineId, offset) => {
    expect(moveLineByOffset(LINES, lineId, offset)).toBe(LINES);
  });

  test('takes the section of the target', () => {
    expect(
      describeStoredOrder(
        moveLineToTarget(LINES, 'a', {targetId: 'c', isAfter: true}),
      ),
    ).toBe('Walls/b Floor/c Floor/a Floor/d');
  });

  test('moves between lines that have equal keys', () => {
    const lines = ['a', 'b', 'c'].map(id => buildLine(id, '', 0));

    expect(describeStoredOrder(moveLineByOffset(lines, 'c', -1))).toBe(
      '/a /c /b',
    );
  });
});

describe('sections', () => {
  test('moves a section by changing only its lines', () => {
    const lines = moveSectionByOffset(LINES, 'Floor', -1);

    expect(describeStoredOrder(lines)).toBe('Floor/c Floor/d Walls/a Walls/b');
    expect(listChangedNames(lines)).toEqual(['c', 'd']);
  });

  test('renames a section at its position', () => {
    expect(describeStoredOrder(renameSection(LINES, 'Walls', 'Hall'))).toBe(
      'Hall/a Hall/b Floor/c Floor/d',
    );
  });

  test('copies a section to the end, without ids', () => {
    const lines = copySection(LINES, 'Walls', 'Hall');

    expect(describeStoredOrder(lines)).toBe(
      'Walls/a Walls/b Floor/c Floor/d Hall/a Hall/b',
    );
    expect(lines.map(line => line.id)).toEqual([
      'a',
      'b',
      'c',
      'd',
      undefined,
      undefined,
    ]);
  });
});
