// Reads an XLSX workbook. read-excel-file has no limits of its own and allocates every cell
// up to the last filled one, so sizes and cell addresses are checked before it runs.
import {DomainError} from '@smetka/domain/errors';
import {
  MAX_IMPORT_SHEET_COUNT,
  MAX_IMPORT_UNPACKED_BYTES,
} from '@smetka/domain/priceList/importLimits';
import {strFromU8, unzipSync, zipSync} from 'fflate';
import readExcelFile from 'read-excel-file/node';
import {Parser} from 'saxen';
import {assertCellPosition} from './sheetLimits.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
// Formatted rows with no values may reach the last row of a spreadsheet.
const MAX_SPREADSHEET_ROW_NUMBER = 1_048_576;

export function isZipArchive(bytes) {
  return ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length));
}

/** fflate never outputs more than an entry's declared size, so the declared sizes bound the memory. */
function unpackXmlFiles(bytes) {
  let unpackedByteCount = 0;
  return unzipSync(bytes, {
    filter: ({name, size, originalSize}) => {
      if (!/\.(xml|rels)$/.test(name)) {
        return false;
      }
      unpackedByteCount += Math.max(size, originalSize);
      if (unpackedByteCount > MAX_IMPORT_UNPACKED_BYTES) {
        throw new DomainError(
          'import_unpacked_too_large',
          `The unpacked workbook must have at most ${MAX_IMPORT_UNPACKED_BYTES} bytes`,
        );
      }
      return true;
    },
  });
}

function parseRowNumber(value) {
  const rowNumber = Number(value);
  if (!(rowNumber >= 1 && rowNumber <= MAX_SPREADSHEET_ROW_NUMBER)) {
    throw new RangeError(`rowNumber is out of range: ${rowNumber}`);
  }
  return rowNumber;
}

/** Returns the one-based position of `address`: "AA7" is row 7, column 27. */
function parseCellAddress(address) {
  const [, letters = '', digits] = /^([A-Z]{1,3})(\d+)$/.exec(address) ?? [];
  return {
    rowNumber: parseRowNumber(digits),
    columnNumber: Array.from(letters).reduce(
      (sum, letter) => sum * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
      0,
    ),
  };
}

function assertXmlWithinLimits(xml) {
  let sheetCount = 0;
  let rowNumber = 0;
  let columnNumber = 0;
  const parser = new Parser();
  parser.on('openTag', (qualifiedName, getAttributes) => {
    const tagName = qualifiedName.split(':').at(-1);
    if (tagName === 'sheet') {
      sheetCount += 1;
    } else if (tagName === 'row') {
      rowNumber = parseRowNumber(getAttributes().r ?? rowNumber + 1);
    } else if (tagName === 'c' && rowNumber > 0) {
      ({rowNumber, columnNumber} = parseCellAddress(getAttributes().r));
    } else if ((tagName === 'v' || tagName === 'is') && columnNumber > 0) {
      assertCellPosition(rowNumber, columnNumber);
    }
  });
  parser.parse(xml);
  if (sheetCount > MAX_IMPORT_SHEET_COUNT) {
    throw new DomainError(
      'import_too_many_sheets',
      `The workbook must have at most ${MAX_IMPORT_SHEET_COUNT} sheets, received ${sheetCount}`,
    );
  }
}

/**
 * @returns {Promise<{name: string, rows: import('@smetka/domain/spreadsheet/cells').Cell[][]}[]>}
 * @throws {DomainError} `import_format_unsupported` or a limit's code.
 */
export async function readXlsxSheets(bytes) {
  try {
    const files = unpackXmlFiles(bytes);
    Object.values(files).forEach(file =>
      assertXmlWithinLimits(strFromU8(file)),
    );
    // Repacking ensures that the reader sees only the content that was checked.
    const sheets = await readExcelFile(Buffer.from(zipSync(files, {level: 0})));
    return sheets.map(({sheet, data}) => ({name: sheet, rows: data}));
  } catch (error) {
    throw error instanceof DomainError
      ? error
      : new DomainError(
          'import_format_unsupported',
          'The archive is not a readable XLSX workbook',
          {cause: error},
        );
  }
}
