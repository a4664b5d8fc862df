import {describe, expect, test} from 'vitest';
import {buildAgreedEstimate} from '../src/agreedEstimate.js';
import {buildDebtReminder} from '../src/documents/debtReminder.js';
import {getMissingValues} from '../src/documents/missingValues.js';
import {DOCUMENT_KINDS} from '../src/documents/model.js';
import {
  buildExpense,
  buildMaterial,
  buildOrderGroup,
  buildPhoto,
  buildReceipt,
  buildTask,
  buildWorkLine,
} from './builders.js';
import {
  buildDocumentInput,
  buildTestDocument,
  findBlock,
  listTotals,
  replaceSpecialSpaces,
} from './documentBuilders.js';

const JOB = {
  order: {discount_percent: 10},
  workLines: [buildWorkLine({price_kopecks: 100_000_00})],
  materials: [
    buildMaterial({
      name: 'Плитка',
      unit_cost_kopecks: 32_000_00,
      client_price_kopecks: 40_000_00,
    }),
  ],
  expenses: [buildExpense({amount_kopecks: 25_000_00, note: 'PRIVATE'})],
  receipts: [
    buildReceipt({amount_kopecks: 100_000_00, note: 'PRIVATE'}),
    buildReceipt({
      kind: 'refund',
      amount_kopecks: 5_000_00,
      date: '2027-01-19',
    }),
  ],
};

describe('every document', () => {
  test.each(DOCUMENT_KINDS)('%s holds nothing outside the allowlist', kind => {
    const model = buildTestDocument(kind, {
      ...JOB,
      account: {contact: 'PRIVATE'},
      client: {notes: 'PRIVATE', tags: ['PRIVATE']},
      order: {
        ...JOB.order,
        notes: 'PRIVATE',
        tags: ['PRIVATE'],
        agreed_estimate: buildAgreedEstimate(
          buildOrderGroup({materials: JOB.materials}),
          {date: '2027-01-10'},
        ),
        invoices: [{number: 1, date: '2027-01-12', amount_kopecks: 130_000_00}],
      },
      options: kind === 'invoice' ? {number: 1} : {},
      workLines: [
        ...JOB.workLines,
        buildWorkLine({name: 'PRIVATE', variant: 2}),
      ],
      materials: [...JOB.materials, buildMaterial({name: 'PRIVATE'})],
      tasks: [buildTask({title: 'PRIVATE'})],
      photos: [buildPhoto({tag: 'dispute', storage_path: 'PRIVATE'})],
    });

    expect(JSON.stringify(model)).not.toMatch(/PRIVATE|32 ?000|25 ?000/);
  });

  test.each([
    ['certificate', {}],
    ['invoice', {}],
    ['change_order', {}],
    ['estimate', {variants: [1, 2]}],
  ])('%s with options %j requires Pro', (kind, options) => {
    expect(() =>
      buildTestDocument(kind, {account: {plan: 'free'}, options}),
    ).toThrow(expect.objectContaining({code: 'pro_required'}));
  });

  test('omits the logo and the details once Pro has expired', () => {
    const model = buildTestDocument('contract', {
      account: {pro_until: '2027-01-17', logo_path: 'logo.png'},
    });

    expect(JSON.stringify(model)).not.toMatch(/logo\.png|ИНН|Невский|Петров/);
  });

  test('has a file name without path or header syntax', () => {
    const model = buildTestDocument('estimate', {
      order: {title: 'Кухня/зал "А"\r\n🔨'},
    });

    expect(model.fileName).toBe('Смета № 24 Кухня зал А.pdf');
  });

  test('has no number before the first sync', () => {
    const model = buildTestDocument('estimate', {order: {order_number: null}});

    expect(model.title).toBe('Смета');
  });

  test('follows the language of the account', () => {
    expect(
      buildTestDocument('estimate', {account: {language: 'en'}}),
    ).toMatchObject({
      title: 'Estimate No. 24',
      subtitle: 'dated 18 January 2027',
    });
  });

  test('states the VAT that the total includes', () => {
    const model = buildTestDocument('estimate', {
      ...JOB,
      account: {vat_rate: 22},
    });

    expect(findBlock(model, 'totals').note).toBe(
      'Всего: 13000000 in words.\nВ т. ч. НДС 22% — 23 442,62 ₽.',
    );
  });
});

describe('estimate', () => {
  test('breaks the total down into work, discount and materials', () => {
    expect(listTotals(buildTestDocument('estimate', JOB))).toEqual([
      'Работы 100 000,00 ₽',
      'Скидка 10% −10 000,00 ₽',
      'Материалы 40 000,00 ₽',
      'Итого 130 000,00 ₽',
    ]);
  });

  test('numbers rows across sections', () => {
    expect(
      findBlock(buildTestDocument('estimate', JOB), 'table').sections,
    ).toMatchObject([
      {title: 'Работы', subtotal: '100 000,00', rows: [{number: 1}]},
      {title: 'Материалы', subtotal: '40 000,00', rows: [{number: 2}]},
    ]);
  });

  test('requests only the unpaid part of the advance', () => {
    const model = buildTestDocument('estimate', {
      ...JOB,
      order: {agreed_advance_kopecks: 99_000_00},
    });

    expect(findBlock(model, 'payment').qrPayload).toContain('|Sum=400000|');
  });

  test('requests no payment once the advance is paid', () => {
    const model = buildTestDocument('estimate', {
      ...JOB,
      order: {agreed_advance_kopecks: 60_000_00},
    });

    expect(findBlock(model, 'payment')).toBeUndefined();
  });
});

describe('report', () => {
  test('lists a refund as a negative payment', () => {
    const [, receipts] = buildTestDocument('report', JOB).blocks.filter(
      block => block.type === 'table',
    );

    expect(receipts.sections[0].rows[1].cells).toEqual([
      'Возврат',
      '19.01.2027',
      '−5 000,00',
    ]);
  });

  test('shows an overpayment in place of the balance', () => {
    const model = buildTestDocument('report', {...JOB, materials: []});

    expect(listTotals(model).at(-1)).toBe('Переплата 5 000,00 ₽');
  });

  test('shows no balance and no QR code for a cancelled order', () => {
    const model = buildTestDocument('report', {
      ...JOB,
      order: {status: 'cancelled'},
    });

    expect(JSON.stringify(model)).not.toMatch(/К оплате|ST00012/);
  });

  test('omits a visible photo that is not uploaded yet', () => {
    const model = buildTestDocument('report', {photos: [buildPhoto()]});

    expect(findBlock(model, 'photos')).toBeUndefined();
  });
});

describe('invoice', () => {
  const invoices = [
    {number: 1, date: '2027-01-12', amount_kopecks: 1_234_50},
    {number: 2, date: '2027-01-15', amount_kopecks: 130_000_00},
  ];
  const buildInvoice = number =>
    buildTestDocument('invoice', {
      ...JOB,
      order: {...JOB.order, invoices, contract_date: '2027-01-15'},
      options: {number},
    });

  test.each([
    [1, 'Счёт на оплату № 24/1', 'от 12 января 2027 г. · по заказу № 24'],
    [
      2,
      'Счёт на оплату № 24/2',
      'от 15 января 2027 г. · по договору № 24 от 15 января 2027 г.',
    ],
  ])(
    '%i has its own number, and the reference as of its date',
    (number, title, subtitle) => {
      expect(buildInvoice(number)).toMatchObject({title, subtitle});
    },
  );

  test('requests its amount', () => {
    expect(listTotals(buildInvoice(1))).toEqual(['Итого 1 234,50 ₽']);
  });

  test('is named in the purpose of the payment', () => {
    expect(findBlock(buildInvoice(1), 'payment').qrPayload).toContain(
      '|Sum=123450|Purpose=Оплата по счёту № 24/1 от 12 января 2027 г. Без НДС|',
    );
  });

  test('prints the purpose for a transfer that is typed by hand', () => {
    expect(findBlock(buildInvoice(1), 'payment').details).toContainEqual({
      label: 'Назначение',
      value: 'Оплата по счёту № 24/1 от 12 января 2027 г. Без НДС',
    });
  });

  test('for the whole price requests only the unpaid part', () => {
    const model = buildInvoice(2);

    expect(listTotals(model).slice(-3)).toEqual([
      'Итого 130 000,00 ₽',
      'Оплачено 95 000,00 ₽',
      'К оплате 35 000,00 ₽',
    ]);
    expect(findBlock(model, 'payment').qrPayload).toContain('|Sum=3500000|');
  });

  test.each([3, undefined])('with number %s is not found', number => {
    expect(() => buildInvoice(number)).toThrow(
      expect.objectContaining({code: 'record_not_found'}),
    );
  });

  test('reports missing bank details', () => {
    const input = buildDocumentInput({...JOB, account: {bank_account: ''}});

    expect(getMissingValues('invoice', input)).toEqual([
      {code: 'bank_details', isRequired: false},
    ]);
  });
});

describe('debt reminder', () => {
  const buildReminder = fields =>
    replaceSpecialSpaces(buildDebtReminder(buildDocumentInput(fields)));

  test('states the balance and the missed due date', () => {
    const order = {...JOB.order, payment_due: '2027-01-08'};

    expect(buildReminder({...JOB, order})).toContain(
      'по заказу «Ремонт ванной»: осталось 35 000 ₽. Срок оплаты был 8 января 2027 г.',
    );
  });

  test('gives the payment details', () => {
    expect(buildReminder(JOB)).toContain(
      'Счёт: 40702810900000002851\nБанк: АО «Невский банк»',
    );
  });
});
