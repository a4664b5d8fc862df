// Finds the header row of a price list or an estimate by its Russian or English column titles.
import {normalizeText} from '../text.js';
import {getCellText, isNumericCell} from './cells.js';

/**
 * The zero-based column index of each field, or null when the table has no such column.
 * @typedef {Record<'name' | 'unit' | 'qty' | 'price' | 'workType', number | null>} ColumnMapping
 */

const MAX_HEADER_ROW_COUNT = 50;
const MAX_TITLE_LENGTH = 100;

// This title names the items, unless another column does.
const KIND_OF_WORK_PATTERN = /^(вид|тип)ы? (работ|услуг)/;
// A price cell of a data row, such as «цена договорная».
const UNSTATED_PRICE_PATTERN = /договорн|запрос|request/;

// A title belongs to the first rule that it matches. Of two titles for one field, the earlier rule wins.
const TITLE_RULES = [
  [
    'workType',
    /^((наименование|название) )?(раздел|категори|групп)|^(work type|type of work|category|section|group)/,
  ],
  ['workType', KIND_OF_WORK_PATTERN],
  ['workType', /^(тип|вид|type)$/],
  [
    'name',
    /^(наимен|назван|номенклатур|name|title|(item|service|product|work) name)/,
  ],
  [
    'price',
    /^(цен[аы]|расценк[аи]|тариф|(unit )?price|rate)(?![a-zа-я]| закуп)/,
  ],
  ['price', /(^| )(цена|расценка|price)/],
  ['price', /^(стоимость|cost).*(ед|unit)/],
  ['price', /^(стоимость|(unit )?cost)/],
  ['price', /стоимость/],
  ['price', /^(сумма|amount|руб\.?$|₽$)/],
  ['qty', /^(кол(ич|-во|\.|$)|к-во|объем|qty|quantity)/],
  ['unit', /^(ед($|[. /]|иниц|изм)|изм|units?($| )|uom$)/],
  [
    'name',
    /^(работ[аы]|услуг[аи]|товар|материал|позици|перечень|операци|work|service|item|product)/,
  ],
  ['name', /^(описание|description)/],
];

/** @returns {ColumnMapping} */
function mapTitles(row) {
  const titles = row.map(cell =>
    normalizeText(
      getCellText(cell).slice(0, MAX_TITLE_LENGTH).replace(/_/g, ' '),
    ),
  );
  const ruleIndexes = titles.map(title =>
    UNSTATED_PRICE_PATTERN.test(title)
      ? -1
      : TITLE_RULES.findIndex(([, pattern]) => pattern.test(title)),
  );
  const mapping = {
    name: null,
    unit: null,
    qty: null,
    price: null,
    workType: null,
  };
  TITLE_RULES.forEach(([field], ruleIndex) => {
    if (mapping[field] === null && ruleIndexes.includes(ruleIndex)) {
      mapping[field] = ruleIndexes.indexOf(ruleIndex);
    }
  });
  const kindOfWorkIndex = titles.findIndex(title =>
    KIND_OF_WORK_PATTERN.test(title),
  );
  if (mapping.name !== null || kindOfWorkIndex === -1) {
    return mapping;
  }
  return {
    ...mapping,
    name: kindOfWorkIndex,
    workType: mapping.workType === kindOfWorkIndex ? null : mapping.workType,
  };
}

/**
 * Returns the row that titles the most columns, at least two, or null when `rows` have no header.
 * @param {import('./cells.js').Cell[][]} rows
 * @returns {{rowIndex: number, mapping: ColumnMapping} | null}
 */
export function findHeader(rows) {
  let header = null;
  let maxFieldCount = 1;
  rows.slice(0, MAX_HEADER_ROW_COUNT).forEach((row, rowIndex) => {
    const mapping = mapTitles(row);
    const fieldCount = Object.values(mapping).filter(
      index => index !== null,
    ).length;
    // «Работа электрика | ед. | 900» has two title words but is an item.
    const isItemRow = mapping.price === null && row.some(isNumericCell);
    if (fieldCount > maxFieldCount && !isItemRow) {
      header = {rowIndex, mapping};
      maxFieldCount = fieldCount;
    }
  });
  return header;
}
