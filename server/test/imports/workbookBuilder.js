// Builds the smallest XLSX file that holds the given cells.
import {strToU8, zipSync} from 'fflate';

const MAIN_NAMESPACE =
  'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function buildRowXml(cells, rowIndex) {
  const cellElements = cells.map((cell, columnIndex) => {
    const address = `${'ABCDEF'[columnIndex]}${rowIndex + 1}`;
    return typeof cell === 'number'
      ? `<c r="${address}"><v>${cell}</v></c>`
      : `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  });
  return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
}

/** @param {Record<string, ((string | number)[] | string)[]>} rowsBySheetName A string row is raw XML. */
export function buildWorkbook(rowsBySheetName) {
  const files = {};
  let sheetsXml = '';
  let relationshipsXml = '';
  Object.entries(rowsBySheetName).forEach(([name, rows], index) => {
    const path = `worksheets/sheet${index + 1}.xml`;
    const rowsXml = rows
      .map((row, rowIndex) =>
        typeof row === 'string' ? row : buildRowXml(row, rowIndex),
      )
      .join('');
    files[`xl/${path}`] = strToU8(
      `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowsXml}</sheetData></worksheet>`,
    );
    sheetsXml += `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`;
    relationshipsXml += `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="${path}"/>`;
  });
  return Buffer.from(
    zipSync({
      'xl/workbook.xml': strToU8(
        `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetsXml}</sheets></workbook>`,
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships>${relationshipsXml}</Relationships>`,
      ),
      ...files,
    }),
  );
}
