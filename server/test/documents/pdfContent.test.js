import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {spellAmount} from '../../src/documents/spellAmount.js';
import {TILING_JOB, createBusinessOrder} from '../support/documents.js';
import {
  decodePdfQrCode,
  extractPdfPages,
  extractPdfText,
} from '../support/pdf.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();

const buildLines = count =>
  Array.from({length: count}, (_, index) => ({
    name: `Позиция-${index + 1}`,
    sort: index,
  }));

async function renderDocument(kind, description, query) {
  const {getDocument} = await createBusinessOrder(server, description);
  return (await getDocument(kind, query).expect(200)).body;
}

const renderText = async (...parameters) =>
  extractPdfText(await renderDocument(...parameters));
const renderPages = async (...parameters) =>
  extractPdfPages(await renderDocument(...parameters));

describe('figures', () => {
  test('a contract names the client, the address, the cost and the advance', async () => {
    const text = await renderText('contract', {
      order: {address: 'ул. Гагарина, 14'},
      work_lines: [{price_kopecks: 100_000_00}],
      receipts: [{amount_kopecks: 30_000_00}],
    });

    expect(text).toMatch(
      /Анна Соколова.*ул\. Гагарина, 14.*100 000,00 ₽ \(Сто тысяч рублей 00 копеек\).*аванс 30 000,00 ₽/,
    );
  });

  test('each line is rounded before the lines are summed', async () => {
    const text = await renderText('estimate', {
      work_lines: Array(3).fill({qty: 0.333, price_kopecks: 100_50}),
    });

    expect(text).toMatch(/(33,47.*){3}Итого 100,41 ₽/);
  });

  test('a certificate shows the balance due', async () => {
    expect(await renderText('certificate', TILING_JOB)).toContain(
      'Итого 130 000,00 ₽ Оплачено 95 000,00 ₽ К оплате 35 000,00 ₽',
    );
  });

  test.each(['certificate', 'report'])(
    'the QR code of the %s requests the balance',
    async kind => {
      const payload = await decodePdfQrCode(
        await renderDocument(kind, TILING_JOB),
      );

      expect(payload).toMatch(
        /^ST00012\|Name=ИП Петров Павел Андреевич\|.*\|Sum=3500000\|/,
      );
    },
  );

  test('the QR code of an invoice requests its amount', async () => {
    const invoices = [
      {
        id: randomUUID(),
        number: 1,
        date: '2027-01-15',
        amount_kopecks: 5_000_00,
      },
    ];
    const bytes = await renderDocument(
      'invoice',
      {order: {invoices}},
      {number: 1},
    );

    expect(await decodePdfQrCode(bytes)).toContain('|Sum=500000|');
  });

  test.each(['variants=1,2', 'variants=1%2C2'])(
    'an estimate compares the variants of ?%s',
    async query => {
      const description = {
        order: {variant_names: {2: 'Эконом'}},
        work_lines: [
          {price_kopecks: 900_00},
          {variant: 2, price_kopecks: 700_00},
        ],
      };

      expect(await renderText('estimate', description, query)).toMatch(
        /Вариант 1.*Итого 900,00 ₽.*Эконом.*Итого 700,00 ₽/,
      );
    },
  );

  test('a stage certificate totals only its sections', async () => {
    const description = {
      order: {
        stage_certificates: [
          {id: randomUUID(), number: 1, date: '2027-01-15', sections: ['Пол']},
        ],
      },
      work_lines: [{section: 'Пол', price_kopecks: 900_00}, {section: 'Стены'}],
    };

    expect(await renderText('certificate', description, {number: 1})).toMatch(
      /№ 1\/1.*Итого 900,00 ₽/,
    );
  });

  test.each([
    [5_51, 'ru', 'Пять рублей 51 копейка'],
    [341_000_00, 'ru', 'Триста сорок одна тысяча рублей 00 копеек'],
    [1_01, 'en', 'One rouble 01 kopeck'],
    [
      186_400_00,
      'en',
      'One hundred eighty-six thousand four hundred roubles 00 kopecks',
    ],
  ])('%i kopecks in %s are "%s"', (kopecks, language, expectedText) => {
    expect(spellAmount(kopecks, language)).toBe(expectedText);
  });
});

describe('user text', () => {
  test.each([
    'Ёлкин, 12 м², труба ⌀20, 500 ₽',
    'Угол α 🔨',
    '<b>x</b>',
    '=1+1',
  ])('"%s" prints unchanged', async name => {
    const text = await renderText('estimate', {
      client: {name},
      work_lines: [{name}],
    });

    expect(text).toContain(`Заказчик ${name}`);
    expect(text).toContain(`1 ${name}`);
  });

  test('Latin letters stay searchable after a document with the Cyrillic ones drawn from them', async () => {
    await renderText('estimate', {work_lines: [{name: 'ХОКЕМ'}]});

    expect(
      await renderText('estimate', {work_lines: [{name: 'XOKEM'}]}),
    ).toContain('XOKEM');
  });

  test('a word wider than the page leaves the amounts on it', async () => {
    const name = 'Ш'.repeat(500);
    const text = await renderText('estimate', {
      account: {business_name: name.slice(300)},
      order: {title: name},
      work_lines: [{name}],
    });

    expect(text.match(/Ш/g)).toHaveLength(1201);
    expect(text).toContain('1 000,00 1 000,00');
  });

  test('line breaks in a variant name print as spaces', async () => {
    const order = {
      variant_names: {1: `Под${'\n'.repeat(100)}ключ`, 2: 'Эконом'},
    };

    expect(await renderText('estimate', {order}, 'variants=1,2')).toContain(
      'Под ключ',
    );
  });

  test('details longer than a page print in full', async () => {
    const details = Array.from(
      {length: 150},
      (_, index) => `Строка-${index}`,
    ).join('\n');
    const text = await renderText('contract', {account: {details}});

    expect(text.match(/Строка-/g)).toHaveLength(150);
  });
});

describe('pages', () => {
  test('a two-line estimate has one page', async () => {
    expect(
      await renderPages('estimate', {work_lines: buildLines(2)}),
    ).toHaveLength(1);
  });

  test('a certificate of seven lines in five sections has one page', async () => {
    const workLines = buildLines(6).map((line, index) => ({
      ...line,
      section: `Раздел ${index % 4}`,
      price_kopecks: 50_000_00,
    }));

    expect(
      await renderPages('certificate', {...TILING_JOB, work_lines: workLines}),
    ).toHaveLength(1);
  });

  test('an estimate that would just overflow gets tighter rows and one page', async () => {
    expect(
      await renderPages('estimate', {work_lines: buildLines(29)}),
    ).toHaveLength(1);
  });

  test.each([32, 33, 66, 67, 68])(
    'the totals and signatures of %i lines share a page with the last line',
    async count => {
      const pages = await renderPages('estimate', {
        work_lines: buildLines(count),
      });

      expect(pages.at(-1)).toMatch(
        new RegExp(`Позиция-${count} .*Итого.*Петров П. А.`),
      );
    },
  );

  test('every page repeats the table header and has its number', async () => {
    const pages = await renderPages('estimate', {work_lines: buildLines(80)});

    expect(pages).toEqual(
      [1, 2, 3].map(number =>
        expect.stringMatching(`Наименование.*Страница ${number} из 3`),
      ),
    );
  });

  test('a 1,000-line estimate prints every line', async () => {
    const text = await renderText('estimate', {work_lines: buildLines(1000)});

    expect(new Set(text.match(/Позиция-\d+/g)).size).toBe(1000);
  });
});
