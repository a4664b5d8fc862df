// Reads a CSV or XLSX file as a price list.
import {DomainError} from '@smetka/domain/errors';
import {buildImportPreview} from '@smetka/domain/priceList/importPreview';
import {findHeader} from '@smetka/domain/spreadsheet/header';
import {readCsvRows} from './csvReader.js';
import {isZipArchive, readXlsxSheets} from './xlsxReader.js';

/** Returns the index of the first sheet with a header, which skips a cover sheet, or of the longest one. */
function findPriceSheetIndex(sheets) {
  const sheetIndex = sheets.findIndex(({rows}) => findHeader(rows));
  const rowCounts = sheets.map(({rows}) => rows.length);
  return sheetIndex === -1
    ? rowCounts.indexOf(Math.max(...rowCounts))
    : sheetIndex;
}

/**
 * Returns the response body of the preview endpoint.
 * @param {Buffer} bytes
 * @param {{sheetIndex?: number, mapping?: object}} corrections Each replaces what would be detected.
 * @throws {DomainError} When the file as a whole cannot be read.
 */
export async function previewPriceList(bytes, corrections) {
  const sheets = isZipArchive(bytes)
    ? await readXlsxSheets(bytes)
    : [{name: '', rows: readCsvRows(bytes)}];
  if (sheets.every(({rows}) => rows.length === 0)) {
    throw new DomainError('import_file_empty', 'The file has no filled cells');
  }
  const sheetIndex = corrections.sheetIndex ?? findPriceSheetIndex(sheets);
  if (sheetIndex >= sheets.length) {
    throw new DomainError(
      'import_mapping_invalid',
      `sheet_index must be less than ${sheets.length}, received ${sheetIndex}`,
      {field: 'sheet_index'},
    );
  }
  return {
    ...buildImportPreview(sheets[sheetIndex].rows, corrections.mapping),
    sheet_names: sheets.map(({name}) => name),
    sheet_index: sheetIndex,
  };
}
