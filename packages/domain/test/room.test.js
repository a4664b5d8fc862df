import {expect, test} from 'vitest';
import {calculateRoom, parseDimension} from '../src/room.js';
import {getThrownCode} from './errorCodes.js';

const ROOM = {length: 4200, width: 3000, height: 2700, openings: []};

test('subtracts openings from the wall area only', () => {
  const openings = [
    {width: 800, height: 2000},
    {width: 1400, height: 1500},
  ];

  expect(calculateRoom({...ROOM, openings})).toEqual({
    floorArea: 12.6,
    wallArea: 35.18,
    perimeter: 14.4,
    hasExcessOpenings: false,
  });
});

test('rounds an area half up to 2 decimals', () => {
  expect(calculateRoom({...ROOM, length: 1005, width: 1000}).floorArea).toBe(
    1.01,
  );
});

test('gives the floor area and the perimeter without a height', () => {
  expect(calculateRoom({...ROOM, height: null})).toMatchObject({
    floorArea: 12.6,
    wallArea: null,
    perimeter: 14.4,
  });
});

test('gives no wall area while an opening has only one dimension', () => {
  expect(
    calculateRoom({...ROOM, openings: [{width: 800, height: null}]}).wallArea,
  ).toBeNull();
});

test('reports openings that are larger than the walls', () => {
  expect(
    calculateRoom({...ROOM, openings: [{width: 80_000, height: 2000}]}),
  ).toMatchObject({wallArea: null, hasExcessOpenings: true});
});

test('parses metres as millimetres', () => {
  expect(parseDimension('3,25')).toBe(3250);
});

test('refuses a dimension that was typed in centimetres', () => {
  expect(getThrownCode(() => parseDimension('270'))).toBe(
    'dimension_too_large',
  );
});
