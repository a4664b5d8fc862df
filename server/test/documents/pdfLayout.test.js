import {buildDocument} from '@smetka/domain/documents/buildDocument';
import {buildTask, buildWorkLine} from '@smetka/domain/test/builders';
import {buildDocumentInput} from '@smetka/domain/test/documentBuilders';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {generatePages} from '../../src/documents/pdf/pages.js';
import {paginateBoxes} from '../../src/documents/pdf/pagination.js';
import {buildText} from '../../src/documents/pdf/text.js';

const listTextShapes = box => box.shapes.filter(({type}) => type === 'text');
const listTexts = box =>
  listTextShapes(box).map(shape => shape.properties.text);

test.each([
  ['between words', 'Укладка плитки на пол', ['Укладка', 'плитки на', 'пол']],
  ['inside a word wider than the line', 'Ш'.repeat(8), ['ШШШШШ', 'ШШШ']],
  ['around an amount', 'Цена 1\u00A0000\u00A0₽', ['Цена', '1\u00A0000\u00A0₽']],
  ['before an abbreviation', 'д. 14, кв. 152', ['д. 14,', 'кв. 152']],
  ['at a line break', 'Пол\r\nСтены', ['Пол', 'Стены']],
])('text wraps %s', (_name, text, expectedLines) => {
  expect(listTexts(buildText(text, 50))).toEqual(expectedLines);
});

describe('pagination', () => {
  const buildBox = (height, fields) => ({height, shapes: [], ...fields});
  const buildKeptBox = height => buildBox(height, {isKeptWithPrevious: true});
  const listHeights = boxes =>
    paginateBoxes(boxes, 100).map(page => page.map(box => box.height));

  test('moves kept boxes to the next page together', () => {
    expect(listHeights([buildBox(60), buildBox(30), buildKeptBox(20)])).toEqual(
      [[60], [30, 20]],
    );
  });

  test('breaks between kept boxes that no page can hold', () => {
    expect(listHeights([buildBox(10), buildBox(70), buildKeptBox(60)])).toEqual(
      [[10, 70], [60]],
    );
  });

  test('splits a box taller than a page, under its header', () => {
    expect(listHeights([buildBox(230, {pageHeader: buildBox(10)})])).toEqual([
      [100],
      [10, 90],
      [10, 40],
    ]);
  });
});

describe('with any user text', () => {
  // No template has «Ѣ», so its count in the pages must equal its count in the model.
  const generateText = maxLength =>
    fc
      .array(
        fc.tuple(
          fc.constantFrom('Ѣ', 'Ѣ ', 'Ѣ\n', '⌀', '🔨', ' '),
          fc.nat(120),
        ),
        {maxLength: 5},
      )
      .map(parts =>
        [...parts.map(([text, count]) => text.repeat(count)).join('')]
          .slice(0, maxLength)
          .join(''),
      );
  const label = generateText(200);
  const name = generateText(500);
  const models = fc
    .record({
      kind: fc.constantFrom('estimate', 'contract', 'certificate', 'report'),
      account: fc.record({
        legal_name: label,
        signer_name: label,
        bank_name: label,
        details: name,
        contract_terms: name,
      }),
      client: fc.record({name}),
      order: fc.record({title: name, address: name}),
      workLines: fc.array(
        fc
          .record({name, unit: generateText(30), section: label})
          .map(buildWorkLine),
      ),
      tasks: fc.array(
        name.map(title => buildTask({title, is_client_visible: true})),
      ),
    })
    .map(({kind, ...fields}) =>
      buildDocument(kind, buildDocumentInput(fields)),
    );
  const checkPages = verifyPages =>
    fc.assert(
      fc.property(models, model =>
        verifyPages([...generatePages(model, new Map())], model),
      ),
      {numRuns: 50},
    );
  const countMarks = text => text.split('Ѣ').length - 1;

  test('no character is lost or repeated', () => {
    checkPages((pages, {blocks}) => {
      const printedJson = JSON.stringify(blocks, (key, value) =>
        ['caption', 'qrPayload'].includes(key) ? undefined : value,
      );

      expect(countMarks(pages.flatMap(listTexts).join())).toBe(
        countMarks(printedJson),
      );
    });
  });

  test('all text stays within the margins, above the footer', () => {
    checkPages(pages => {
      const outsideShapes = pages
        .flatMap(page => listTextShapes(page).slice(0, -2))
        .filter(
          ({x, y, width, height}) =>
            x < 49.9 || y < 39.9 || x + width > 555.4 || y + height > 790,
        );

      expect(outsideShapes).toEqual([]);
    });
  });
});
