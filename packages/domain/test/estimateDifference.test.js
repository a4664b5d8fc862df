import {describe, expect, test} from 'vitest';
import {buildAgreedEstimate} from '../src/agreedEstimate.js';
import {getEstimateDifference} from '../src/estimateDifference.js';
import {buildMaterial, buildOrderGroup, buildWorkLine} from './builders.js';

describe('difference from the agreed estimate', () => {
  const tiling = buildWorkLine({name: 'Плитка', qty: 10, price_kopecks: 100});
  const primer = buildWorkLine({name: 'Грунт', price_kopecks: 50, sort: 1});
  const agreedEstimate = buildAgreedEstimate(
    buildOrderGroup({workLines: [tiling, primer]}),
    {date: '2027-01-10'},
  );
  const getDifference = ({order, ...children}) =>
    getEstimateDifference(
      buildOrderGroup({
        order: {agreed_estimate: agreedEstimate, ...order},
        workLines: [tiling, primer],
        ...children,
      }),
    );

  test('is null when nothing is agreed', () => {
    expect(getEstimateDifference(buildOrderGroup())).toBeNull();
  });

  test('lists changed, added and removed lines', () => {
    const grout = buildWorkLine({name: 'Затирка', price_kopecks: 70, sort: 2});

    expect(
      getDifference({workLines: [{...tiling, qty: 12}, grout]}),
    ).toMatchObject({
      lineChanges: [
        {type: 'changed', deltaKopecks: 200},
        {type: 'added', deltaKopecks: 70},
        {type: 'removed', deltaKopecks: -50},
      ],
      deltaKopecks: 220,
    });
  });

  test('ignores a line that moved to another section', () => {
    const workLines = [{...tiling, sort: 5, section: 'Стены'}, primer];

    expect(getDifference({workLines}).hasChanges).toBe(false);
  });

  test('ignores a line that was deleted and entered again', () => {
    const workLines = [{...tiling, id: 'new'}, primer];

    expect(getDifference({workLines}).hasChanges).toBe(false);
  });

  test('counts a new discount', () => {
    expect(getDifference({order: {discount_percent: 10}})).toMatchObject({
      hasChanges: true,
      deltaKopecks: -105,
    });
  });

  test('counts a material only when it is billed', () => {
    const materials = [
      buildMaterial(),
      buildMaterial({client_price_kopecks: 400}),
    ];

    expect(getDifference({materials}).materialChanges).toMatchObject([
      {type: 'added', deltaKopecks: 400},
    ]);
  });
});
