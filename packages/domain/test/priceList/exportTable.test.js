import Papa from 'papaparse';
import {expect, test} from 'vitest';
import {formatCsv} from '../../src/csv.js';
import {INDUSTRY_IDS, LANGUAGES} from '../../src/enums.js';
import {getStarterPriceItems} from '../../src/industries.js';
import {buildPriceListTable} from '../../src/priceList/exportTable.js';
import {buildImportPreview} from '../../src/priceList/importPreview.js';

function reimportItems(priceItems, language) {
  const csv = formatCsv(
    buildPriceListTable(priceItems, language),
    Papa.unparse,
  );
  return buildImportPreview(Papa.parse(csv, {delimiter: ';'}).data).price_items;
}

test.each(LANGUAGES)(
  'imports every exported starter item in %s unchanged',
  language => {
    const priceItems = INDUSTRY_IDS.flatMap(id =>
      getStarterPriceItems(id, language),
    ).map(({key, ...item}) => item);

    expect(reimportItems(priceItems, language)).toEqual(priceItems);
  },
);

test.each([
  '=1+1',
  "'=1+1",
  '- доплата',
  'Труба 1/2"; ⌀20',
  '1. Замер',
  '2027',
  'Всего понемногу',
])('imports an exported item named %s unchanged', name => {
  const priceItems = [
    {
      name: 'Откосы',
      unit: 'пог. м',
      price_kopecks: 110_005,
      work_type: '1. Стены',
    },
    {name, unit: '', price_kopecks: 0, work_type: ''},
  ];

  expect(reimportItems(priceItems, 'ru')).toEqual(priceItems);
});
