import {DomainError} from '@smetka/domain/errors';
import {
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
} from '@smetka/domain/priceList/importLimits';

/** @throws {DomainError} When a filled cell at this one-based position is past the row or column limit. */
export function assertCellPosition(rowNumber, columnNumber) {
  if (rowNumber > MAX_IMPORT_ROW_COUNT) {
    throw new DomainError(
      'import_too_many_rows',
      `A sheet must have at most ${MAX_IMPORT_ROW_COUNT} rows, received row ${rowNumber}`,
    );
  }
  if (columnNumber > MAX_IMPORT_COLUMN_COUNT) {
    throw new DomainError(
      'import_too_many_columns',
      `A sheet must have at most ${MAX_IMPORT_COLUMN_COUNT} columns, received column ${columnNumber}`,
    );
  }
}
