import Papa from 'papaparse';

// Excel reads a file without a byte order mark in the system's code page, which garbles Korean.
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
const CHUNK_LENGTH = 16 * 1024;

// Text that a spreadsheet would evaluate; a negative number and +0 are not. Papa Parse prefixes a
// match with an apostrophe. Leading apostrophes match too, so that unescapeFormula is its inverse.
const FORMULA = /^(?!(-\d+|\+0)(\.\d+)?$)'*[=+\-@\t\r]/;
const FORMULA_ESCAPE = /^'(?='*[=+\-@\t\r])/;

const NUMBER_OR_DATE = /^([-+]?\d+(\.\d+)?|\d{4}-\d\d(-\d\d)?)$/;

/** Text is always quoted, because a spreadsheet may also split at semicolons, tabs or spaces. */
function isTextCell(cell) {
  return cell !== '' && !NUMBER_OR_DATE.test(cell);
}

export function unescapeFormula(cell) {
  return cell.replace(FORMULA_ESCAPE, '');
}

/** Yields the CSV text of `rows`, an async iterable of cell arrays, in chunks. */
export async function* writeCsv(rows) {
  let chunk = BYTE_ORDER_MARK;
  for await (const row of rows) {
    chunk += Papa.unparse([row], { quotes: isTextCell, escapeFormulae: FORMULA }) + NEWLINE;
    if (chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}
