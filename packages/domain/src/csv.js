// CSV as Russian Excel opens it: a BOM, semicolons, CRLF, decimal commas and DD.MM.YYYY dates.

const BYTE_ORDER_MARK = '\uFEFF';

// A text that already looks escaped is escaped again, so that unescaping restores every text.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const FORMATTERS_BY_TYPE = {
  text: text => (FORMULA_PATTERN.test(text) ? `'${text}` : text),
  amount: kopecks => (kopecks / 100).toFixed(2).replace('.', ','),
  number: value => String(value).replace('.', ','),
  date: date => date.split('-').reverse().join('.'),
};

/** Removes the apostrophe that formatCsv puts before a text that starts like a formula. */
export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}

/**
 * Returns the content of a CSV file, to be saved as UTF-8.
 * @param {object} table
 * @param {{title: string, type: 'text' | 'amount' | 'number' | 'date'}[]} table.columns
 * @param {(string | number | null)[][]} table.rows Amounts are signed kopecks; null is an empty cell.
 * @param {Function} unparse The function of that name from papaparse.
 */
export function formatCsv({columns, rows}, unparse) {
  const headerRow = columns.map(({title}) => FORMATTERS_BY_TYPE.text(title));
  const dataRows = rows.map(row =>
    columns.map(({type}, index) =>
      row[index] === null ? '' : FORMATTERS_BY_TYPE[type](row[index]),
    ),
  );
  const content = unparse([headerRow, ...dataRows], {
    delimiter: ';',
    newline: '\r\n',
  });
  return `${BYTE_ORDER_MARK}${content}\r\n`;
}
