import iconv from 'iconv-lite';
import {beforeAll, describe, expect, test} from 'vitest';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';
import {buildWorkbook} from './workbookBuilder.js';

const CSV =
  'Наименование;Ед. изм.;Цена, руб.\r\nПокраска, два слоя;м2;1 200,50\r\n';
const ROWS = [
  ['Наименование', 'Ед. изм.', 'Цена'],
  ['Покраска, два слоя', 'м2', 1200.5],
];
const EXPECTED_ITEM = {
  name: 'Покраска, два слоя',
  unit: 'м2',
  price_kopecks: 120_050,
  work_type: '',
};

const server = useTestServer();
let account;
beforeAll(async () => {
  account = await createTestAccount(server);
});

const postFile = (content, query = {}) =>
  account.api
    .post('/imports/price-list/preview')
    .query(query)
    .type('application/octet-stream')
    .send(Buffer.from(content));

test.each([
  ['UTF-8 with a BOM', `\uFEFF${CSV}`],
  ['Windows-1251', iconv.encode(CSV, 'windows-1251')],
  ['UTF-16 with tabs', iconv.encode(CSV.replaceAll(';', '\t'), 'utf-16')],
  ['commas and quotes', 'Name,Unit,Price\n"Покраска, два слоя",м2,"1,200.50"'],
  ['vertical bars', CSV.replaceAll(';', '|')],
  ['a title and mixed line endings', `Прайс, январь, 2027\n\r${CSV}`],
  ['a separator declaration', `sep=;\r\n${CSV}`],
  ['no header', 'Покраска, два слоя;м2;1200,50 руб.'],
  ['XLSX', buildWorkbook({Прайс: ROWS})],
  [
    'XLSX with a cover sheet',
    buildWorkbook({Обложка: [['Ровный дом'], ['Прайс'], [2027]], Прайс: ROWS}),
  ],
  [
    'XLSX with a formatted last row',
    buildWorkbook({
      Прайс: [...ROWS, '<row r="1048576"><c r="XFD1048576"/></row>'],
    }),
  ],
])('reads a file saved as %s', async (_name, content) => {
  const {body} = await postFile(content).expect(200);

  expect(body).toMatchObject({price_items: [EXPECTED_ITEM], row_errors: []});
});

test.each([
  ['CSV', 'Название;Цена\n"Две\nстроки";10\n\nОткосы;мар.50'],
  ['XLSX', buildWorkbook({Прайс: [...ROWS, '', ['Откосы', 'м', 'мар.50']]})],
])(
  'numbers a row error in %s as a spreadsheet does',
  async (_name, content) => {
    const {body} = await postFile(content).expect(200);

    expect(body.row_errors).toMatchObject([
      {row_number: 4, code: 'number_invalid'},
    ]);
  },
);

test('reports an unquoted decimal comma in a comma-separated file', async () => {
  const {body} = await postFile('Название,Цена\nГрунтовка,90,50').expect(200);

  expect(body).toMatchObject({
    price_items: [],
    row_errors: [{code: 'too_many_cells'}],
  });
});

test('stores nothing', async () => {
  await postFile(CSV).expect(200);

  expect(await account.readRecords('price_items')).toEqual([]);
});

describe('corrections', () => {
  test('reads the columns that the query names', async () => {
    const {body} = await postFile('Название;Цена;Срочно\nОткосы;1100;1500', {
      name_column: 0,
      price_column: 2,
    }).expect(200);

    expect(body).toMatchObject({
      price_items: [{name: 'Откосы', price_kopecks: 150_000}],
      mapping: {price_column: 2, unit_column: null},
    });
  });

  test('reads the sheet that the query names', async () => {
    const workbook = buildWorkbook({
      Стены: ROWS,
      Пол: [ROWS[0], ['Стяжка', 'м2', 850]],
    });

    const {body} = await postFile(workbook, {sheet_index: 1}).expect(200);

    expect(body).toMatchObject({
      price_items: [{name: 'Стяжка'}],
      sheet_names: ['Стены', 'Пол'],
      sheet_index: 1,
    });
  });

  test.each([
    {name_column: 0},
    {name_column: 0, price_column: 0},
    {sheet_index: 1},
  ])('refuses the query %j', async query => {
    const {body} = await postFile(CSV, query).expect(400);

    expect(body.code).toBe('import_mapping_invalid');
  });
});

test.each([
  ['an empty body', 'import_file_empty', ''],
  ['empty cells', 'import_file_empty', ';;\r\n;;\r\n'],
  [
    'an XLS file',
    'import_format_unsupported',
    Buffer.from('d0cf11e0a1b11ae10000000000000000', 'hex'),
  ],
  ['a PDF', 'import_format_unsupported', '%PDF-1.7\n1 0 obj'],
  [
    'a truncated XLSX file',
    'import_format_unsupported',
    buildWorkbook({Прайс: ROWS}).subarray(0, 300),
  ],
  [
    'an impossible row number',
    'import_format_unsupported',
    buildWorkbook({Прайс: ['<row r="4000000000"/>']}),
  ],
  [
    'an unclosed quote',
    'import_quotes_invalid',
    `${CSV}"Откосы;м;1100\r\nСтяжка;м2;850`,
  ],
])('refuses %s with %s', async (_name, expectedCode, content) => {
  const {body} = await postFile(content).expect(400);

  expect(body.code).toBe(expectedCode);
});

describe('limits', () => {
  const buildCsv = rowCount =>
    `Название;Цена\n${'Откосы;1100\n'.repeat(rowCount - 1)}`;

  test('accepts 10 000 rows', async () => {
    const {body} = await postFile(buildCsv(10_000)).expect(200);

    expect(body.price_items).toHaveLength(9999);
  });

  test.each([
    [
      'a file over 5 MB',
      'body_too_large',
      () => Buffer.alloc(5 * 1024 * 1024 + 1),
    ],
    ['10 001 rows', 'import_too_many_rows', () => buildCsv(10_001)],
    ['51 columns', 'import_too_many_columns', () => '1;'.repeat(51)],
    [
      'over 20 MB of XML',
      'import_unpacked_too_large',
      () => buildWorkbook({Прайс: [' '.repeat(20 * 1024 * 1024)]}),
    ],
    [
      'a value in the last cell of a sheet',
      'import_too_many_rows',
      () =>
        buildWorkbook({
          Прайс: ['<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'],
        }),
    ],
    [
      '21 sheets',
      'import_too_many_sheets',
      () => buildWorkbook({...Array(21).fill(ROWS)}),
    ],
  ])('refuses %s with %s', async (_name, expectedCode, buildContent) => {
    const {body} = await postFile(buildContent()).expect(413);

    expect(body.code).toBe(expectedCode);
  });
});
