// Reads a delimited text file into rows of cells.
import {DomainError} from '@smetka/domain/errors';
import {MAX_IMPORT_COLUMN_COUNT} from '@smetka/domain/priceList/importLimits';
import {isFilledCell} from '@smetka/domain/spreadsheet/cells';
import {findHeader} from '@smetka/domain/spreadsheet/header';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {assertCellPosition} from './sheetLimits.js';

// The comma is last because names and decimal prices contain it too.
const DELIMITERS = [';', '\t', '|', ','];
const SAMPLE_LENGTH = 32 * 1024;

function decodeText(bytes) {
  const encoding = chardet.detect(bytes.subarray(0, SAMPLE_LENGTH));
  // chardet takes a short Windows-1251 text for other legacy encodings, which Russian Excel never writes.
  return iconv.decode(
    bytes,
    encoding?.startsWith('UTF') ? encoding : 'windows-1251',
  );
}

/** papaparse's own detection needs rows of equal length, which titles and section rows break. */
function detectDelimiter(text) {
  const samples = DELIMITERS.map(delimiter => ({
    delimiter,
    rows: Papa.parse(text.trimStart().slice(0, SAMPLE_LENGTH), {
      delimiter,
      skipEmptyLines: 'greedy',
    }).data,
  }));
  const sample =
    samples.find(({rows}) => findHeader(rows)) ??
    samples.find(
      ({rows}) => rows.filter(row => row.length > 1).length * 2 >= rows.length,
    );
  return sample?.delimiter ?? DELIMITERS[0];
}

/**
 * Returns the rows up to the last filled one. A row's index is its number in a spreadsheet, minus 1.
 * @throws {DomainError} `import_format_unsupported`, `import_quotes_invalid` or a limit's code.
 */
export function readCsvRows(bytes) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0') || /^\s*(%PDF|<[?!a-z]|\{\\rtf)/i.test(text)) {
    throw new DomainError(
      'import_format_unsupported',
      'The file must be CSV or XLSX',
    );
  }
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter: detectDelimiter(text),
    newline: '\n',
    step: ({data: cells, errors}) => {
      rowNumber += 1;
      // An unclosed quote merges the following rows into one cell.
      if (errors.length > 0) {
        throw new DomainError(
          'import_quotes_invalid',
          `Row ${rowNumber}: ${errors[0].message}`,
        );
      }
      const columnCount =
        cells.findLastIndex(cell => cell !== '' && isFilledCell(cell)) + 1;
      if (columnCount > 0) {
        assertCellPosition(rowNumber, columnCount);
        rows[rowNumber - 1] = cells.slice(0, MAX_IMPORT_COLUMN_COUNT);
      }
    },
  });
  return Array.from(rows, row => row ?? []);
}
