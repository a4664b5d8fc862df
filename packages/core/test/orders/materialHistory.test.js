import {buildMaterial, buildOrderGroup} from '@smetka/domain/test/builders';
import {expect, test} from 'vitest';
import {
  buildMaterialHistory,
  searchMaterialHistory,
} from '../../src/hooks/orders/materialHistory.js';

const HISTORY = buildMaterialHistory(
  [
    {name: 'Плёнка', date: '2027-01-10', unit_cost_kopecks: 12_000},
    {name: 'пленка', date: '2026-12-01', unit_cost_kopecks: 9_000},
    {name: 'Грунт', date: '2027-01-12'},
  ].map(fields => buildOrderGroup({materials: [buildMaterial(fields)]})),
);

test('suggests a name once, at its latest cost', () => {
  expect(searchMaterialHistory(HISTORY, 'ПЛЕН')).toMatchObject([
    {name: 'Плёнка', unit_cost_kopecks: 12_000},
  ]);
});

test('suggests the most recent materials for an empty name', () => {
  expect(
    searchMaterialHistory(HISTORY, '').map(material => material.name),
  ).toEqual(['Грунт', 'Плёнка']);
});
