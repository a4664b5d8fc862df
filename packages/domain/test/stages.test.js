import {expect, test} from 'vitest';
import {calculateStage, recordStageAmounts} from '../src/documents/stages.js';
import {buildOrderGroup, buildWorkLine} from './builders.js';

const WALLS = buildWorkLine({section: 'Стены', price_kopecks: 50_000_00});
const FLOOR = buildWorkLine({section: 'Пол', price_kopecks: 50_000_00});
const DISCOUNT = {discount_kopecks: 10_000_00};

const FIRST_STAGE = recordStageAmounts(
  buildOrderGroup({order: DISCOUNT, workLines: [WALLS, FLOOR]}),
  {number: 1, sections: ['Стены']},
);

function listStageTotals({
  order,
  workLines = [WALLS, FLOOR],
  secondSections = ['Пол'],
}) {
  const stages = [FIRST_STAGE, {number: 2, sections: secondSections}];
  const group = buildOrderGroup({
    order: {...DISCOUNT, stage_certificates: stages, ...order},
    workLines,
  });
  return stages.map(stage => calculateStage(group, stage).totalKopecks);
}

test('extra work in another section does not reprice a saved stage', () => {
  expect(listStageTotals({workLines: [WALLS, {...FLOOR, qty: 3}]})).toEqual([
    45_000_00, 145_000_00,
  ]);
});

test('a later increase of the discount goes to the later stages', () => {
  expect(listStageTotals({order: {discount_kopecks: 12_000_00}})).toEqual([
    45_000_00, 43_000_00,
  ]);
});

test('a stage has no discount once the order has none', () => {
  expect(listStageTotals({order: {discount_kopecks: null}})).toEqual([
    50_000_00, 50_000_00,
  ]);
});

test('a stage gets a new share when its own work changes', () => {
  expect(listStageTotals({workLines: [{...WALLS, qty: 3}, FLOOR]})).toEqual([
    142_500_00, 47_500_00,
  ]);
});

test('a section that two stages list is billed once', () => {
  expect(listStageTotals({secondSections: ['Стены', 'Пол']})).toEqual([
    45_000_00, 45_000_00,
  ]);
});

test('saving a stage again records its present share', () => {
  const group = buildOrderGroup({
    order: {discount_kopecks: 12_000_00},
    workLines: [WALLS, FLOOR],
  });

  expect(recordStageAmounts(group, FIRST_STAGE).amounts).toEqual({
    work_kopecks: 50_000_00,
    discount_kopecks: 6_000_00,
  });
});
