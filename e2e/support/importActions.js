// Steps of a price list import.
import {chooseFiles} from './pageActions.js';

/** Has a title, a section row, a textual price in row 5 and an ambiguous one in row 8. */
export const SAMPLE_PRICE_LINES = [
  'Прайс на 2027 год',
  'Наименование;Ед. изм.;Цена;Со скидкой',
  'Стены',
  'Грунтовка стен;м²;120,50;100',
  'Снос перегородки;м²;договорная;900',
  'Венецианская штукатурка;м²;1 200 руб.;1100',
  'Монтаж молдингов;пог. м;350;300',
  'Арка из гипсокартона;шт.;7.500;7000',
];

export const buildCsvFile = lines => ({
  name: 'Прайс.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\r\n')),
});

export const chooseImportFile = (page, file) =>
  chooseFiles(page, /^(Choose a file|Выбрать файл)$/, file);

/** Returns `price_kopecks` by name for the items that the server has. */
export async function readPricesByName(account) {
  const items = await account.readRecords('price_items');
  return Object.fromEntries(items.map(item => [item.name, item.price_kopecks]));
}
