// The editable cells of a work line. An input's `data-column` is its field.
import {workLineCellsSchema} from '@smetka/core/forms/estimateSchemas';

export const CELL_AMOUNT_FORMAT = {hasZeroKopecks: true, hasCurrency: false};

/** Returns the text of each cell of `line`. `format` comes from useFormat. */
export function formatCells({name, qty, unit, price_kopecks}, format) {
  return {
    name,
    qty: format.formatDecimal(qty),
    unit,
    price_kopecks: format.formatAmount(price_kopecks, CELL_AMOUNT_FORMAT),
  };
}

/** Returns the stored `fields` of `texts` when all are valid, and `errorCodes` by field. */
export function parseCells(texts) {
  const {data, error} = workLineCellsSchema.safeParse(texts);
  return {
    fields: data,
    errorCodes: Object.fromEntries(
      (error?.issues ?? []).map(issue => [issue.path[0], issue.message]),
    ),
  };
}

/** Focuses `cell` with its text selected, so that typing replaces it. */
export function focusCell(cell) {
  cell.focus({preventScroll: true});
  cell.select?.();
  cell.scrollIntoView({block: 'nearest'});
}
