import {describe, expect, test} from 'vitest';
import {buildAgreedEstimate} from '../src/agreedEstimate.js';
import {getMissingValues} from '../src/documents/missingValues.js';
import {getUncertifiedSections} from '../src/documents/stages.js';
import {buildOrderGroup, buildReceipt, buildWorkLine} from './builders.js';
import {
  buildDocumentInput,
  buildTestDocument,
  findBlock,
  getParagraphText,
  listTotals,
} from './documentBuilders.js';

const WORK_LINE = buildWorkLine({
  qty: 10,
  unit: 'м²',
  price_kopecks: 10_000_00,
});
const AGREED_ORDER = {
  contract_date: '2027-01-10',
  start_date: '2027-01-11',
  deadline: '2027-01-29',
  agreed_advance_kopecks: 30_000_00,
};
const AGREED_ESTIMATE = buildAgreedEstimate(
  buildOrderGroup({order: AGREED_ORDER, workLines: [WORK_LINE]}),
  {date: '2027-01-10'},
);

const buildAgreedDocument = (kind, {order, workLines = [WORK_LINE]} = {}) =>
  buildTestDocument(kind, {
    order: {...AGREED_ORDER, agreed_estimate: AGREED_ESTIMATE, ...order},
    workLines,
  });

describe('contract', () => {
  test.each([
    ['renovation', 'Договор подряда № 24', 'Подрядчик'],
    ['equipment_repair', 'Договор на ремонт (подряд) № 24', 'Исполнитель'],
    ['events', 'Договор оказания услуг № 24', 'Исполнитель'],
  ])('in %s is «%s», signed by %s', (industry, title, label) => {
    const model = buildTestDocument('contract', {account: {industry}});

    expect(model.title).toBe(title);
    expect(findBlock(model, 'signatures').items[0].label).toBe(label);
  });

  test.each([
    ['it', true],
    ['events', false],
  ])('in %s has a rights clause: %s', (industry, hasClause) => {
    const model = buildTestDocument('contract', {account: {industry}});

    expect(getParagraphText(model).includes('Права на результат')).toBe(
      hasClause,
    );
  });

  test('takes the advance from the advance receipts when none is agreed', () => {
    const model = buildTestDocument('contract', {
      workLines: [WORK_LINE],
      receipts: [
        buildReceipt({amount_kopecks: 30_000_00}),
        buildReceipt({kind: 'tranche', amount_kopecks: 20_000_00}),
      ],
    });

    expect(getParagraphText(model)).toContain('вносит аванс 30 000,00 ₽');
  });

  test('is unchanged by edits after the estimate is agreed', () => {
    const reprint = buildAgreedDocument('contract', {
      order: {
        deadline: '2027-03-01',
        discount_percent: 5,
        agreed_advance_kopecks: 1,
      },
      workLines: [{...WORK_LINE, qty: 12}],
    });

    expect(reprint).toEqual(buildAgreedDocument('contract'));
  });

  test('takes a date that the agreement left open from the order', () => {
    const model = buildAgreedDocument('contract', {
      order: {
        agreed_estimate: {...AGREED_ESTIMATE, deadline: null},
        deadline: '2027-03-01',
      },
    });

    expect(getParagraphText(model)).toContain('окончание — 1 марта 2027 г.');
  });

  test('prints a blank for a missing date', () => {
    expect(getParagraphText(buildTestDocument('contract'))).toContain(
      'Начало работ — ______',
    );
  });

  test('states the warranty period', () => {
    const model = buildTestDocument('contract', {
      account: {warranty_months: 24},
    });

    expect(getParagraphText(model)).toContain('Гарантийный срок — 24 мес.');
  });

  test('numbers each line of the extra terms', () => {
    const model = buildTestDocument('contract', {
      account: {contract_terms: 'Шумим до 19:00.\n\nМусор вывозим.'},
    });

    expect(getParagraphText(model)).toContain(
      '8.1. Шумим до 19:00.\n8.2. Мусор вывозим.',
    );
  });

  test('lists the values that an empty order lacks', () => {
    const input = buildDocumentInput({
      account: {plan: 'free', business_name: ''},
    });

    expect(getMissingValues('contract', input).map(({code}) => code)).toEqual([
      'work_lines',
      'business_name',
      'address',
      'start_date',
      'deadline',
    ]);
  });
});

describe('supplementary agreement', () => {
  const workLines = [{...WORK_LINE, qty: 12}];

  test('shows a changed line before and after', () => {
    const model = buildAgreedDocument('change_order', {workLines});

    expect(findBlock(model, 'table').sections[0].rows[0].cells).toEqual([
      'Укладка плитки',
      '10 м² × 10 000,00',
      '12 м² × 10 000,00',
      '+20 000,00',
    ]);
  });

  test('adds up from the previous price to the new one', () => {
    const model = buildAgreedDocument('change_order', {
      order: {discount_percent: 5},
      workLines,
    });

    expect(listTotals(model)).toEqual([
      'Прежняя цена 100 000,00 ₽',
      'Изменения в смете +20 000,00 ₽',
      'Пересчёт скидки −6 000,00 ₽',
      'Новая цена 114 000,00 ₽',
    ]);
  });

  test('states a moved deadline', () => {
    const model = buildAgreedDocument('change_order', {
      order: {deadline: '2027-02-05'},
      workLines,
    });

    expect(getParagraphText(model)).toContain(
      'Новая дата окончания — 5 февраля 2027 г.',
    );
  });

  test('requires a difference from the agreed estimate', () => {
    expect(() => buildAgreedDocument('change_order')).toThrow(
      expect.objectContaining({field: 'estimate_changes'}),
    );
  });
});

describe('stage certificate', () => {
  const SECTIONS = ['Стены', 'Пол', 'Потолок'];
  const workLines = SECTIONS.map((section, sort) =>
    buildWorkLine({section, sort, price_kopecks: 1_000_00}),
  );
  const stages = SECTIONS.map((section, index) => ({
    number: index + 1,
    date: '2027-01-15',
    sections: [section],
  }));
  const buildStageDocument = stageNumber =>
    buildTestDocument('certificate', {
      order: {
        stage_certificates: stages,
        discount_kopecks: 100_00,
        contract_date: '2027-01-10',
      },
      workLines,
      receipts: [buildReceipt({amount_kopecks: 1_000_00})],
      options: {number: stageNumber},
    });

  test('has the number and the date of its stage', () => {
    expect(buildStageDocument(2)).toMatchObject({
      title: 'Акт выполненных работ № 24/2',
      subtitle: 'от 15 января 2027 г. · по договору № 24 от 10 января 2027 г.',
    });
  });

  test('divides the discount between stages without losing a kopeck', () => {
    const discounts = [1, 2, 3].map(
      number => listTotals(buildStageDocument(number))[1],
    );

    expect(discounts).toEqual([
      'Скидка −33,33 ₽',
      'Скидка −33,34 ₽',
      'Скидка −33,33 ₽',
    ]);
  });

  test('applies payments to earlier stages first', () => {
    expect(listTotals(buildStageDocument(2)).slice(-2)).toEqual([
      'Оплачено 33,33 ₽',
      'К оплате 933,33 ₽',
    ]);
  });

  test('rejects an unknown stage number', () => {
    expect(() => buildStageDocument(4)).toThrow(
      expect.objectContaining({code: 'record_not_found'}),
    );
  });

  test('offers the sections that no stage covers', () => {
    const group = buildOrderGroup({
      order: {stage_certificates: stages.slice(0, 2)},
      workLines,
    });

    expect(getUncertifiedSections(group)).toMatchObject([{section: 'Потолок'}]);
  });
});
