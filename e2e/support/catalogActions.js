// Sample data and steps for the price list and tasks.
import {addDays, getLocalDate} from '@smetka/domain/dates';
import {pressButton} from './phoneActions.js';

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

export async function chooseImportFile(page, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, /^(Choose a file|Выбрать файл)$/);
  await (await chooserPromise).setFiles(file);
}

/** Opens the screen behind the Profile row whose name matches `rowPattern`. */
export async function openFromProfile(page, rowPattern) {
  await pressButton(page, /^(Profile|Профиль)$/);
  await pressButton(page, rowPattern);
}

/** Returns an order with a done, an overdue, an offset and an undated task. */
export function buildOrderWithTasks() {
  const today = getLocalDate();
  const tasks = [
    {title: 'Демонтаж', done: true, is_client_visible: true},
    {title: 'Заказать затирку', due: addDays(today, -2)},
    {title: 'Штукатурка и стяжка', offset_days: 9, is_client_visible: true},
    {
      title:
        'Согласовать с управляющей компанией отключение стояка горячей воды',
    },
  ];
  return {
    order: {
      title: 'Душевая на Речной',
      status: 'in_progress',
      start_date: addDays(today, -4),
    },
    tasks: tasks.map((task, index) => ({...task, sort: index + 1})),
  };
}

/** Returns `price_kopecks` by name for the items that the server has. */
export async function readPricesByName(account) {
  const items = await account.readRecords('price_items');
  return Object.fromEntries(items.map(item => [item.name, item.price_kopecks]));
}
