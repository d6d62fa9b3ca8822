import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { MAX_IMPORT_ROW_COUNT } from '@hanjip/domain/importLimits';
import Papa from 'papaparse';

import { ApiError } from '../../http/ApiError.js';

const CHUNK_LENGTH = 32 * 1024;

// Parsing stops here. The margin is for notes, the header and the total rows.
const MAX_PARSED_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 500;

const CURRENCY_CELL = /[,;|\t][ "]{0,4}[a-z]{3}[ "]{0,4}[,;|\t]/i;

function decodeText(buffer) {
  // UTF-16 text of ASCII characters is valid UTF-8, with a NUL byte beside each character.
  if (!isUtf8(buffer) || buffer.includes(0)) throw new ApiError('import_not_utf8');
  return new TextDecoder().decode(buffer);
}

/**
 * Papa Parse prefers the delimiter that gives its first rows equal lengths, which a note above the
 * header defeats. It is therefore given only lines that have a currency cell.
 */
function detectDelimiter(text) {
  const lines = text.slice(0, CHUNK_LENGTH).split(/[\r\n]+/);
  const sample = lines.filter((line) => CURRENCY_CELL.test(line)).join('\n');
  return Papa.parse(sample, { preview: 1 }).meta.delimiter;
}

/** Yields whole lines with \n endings, and lets the event loop run between chunks. */
async function* iterateChunks(text) {
  let startIndex = 0;
  while (startIndex < text.length) {
    const newlineIndex = text.indexOf('\n', startIndex + CHUNK_LENGTH);
    const endIndex = newlineIndex === -1 ? text.length : newlineIndex + 1;
    yield text.slice(startIndex, endIndex).replace(/\r\n?/g, '\n');
    startIndex = endIndex;
    await setImmediate();
  }
}

export function createRowLimitError() {
  return new ApiError('import_too_many_rows', { maxRowCount: MAX_IMPORT_ROW_COUNT });
}

/** Returns each non-blank row as `{ lineNumber, cells }`, trimmed and without trailing blanks. */
export async function readCsvRows(buffer) {
  const text = decodeText(buffer);
  const chunks = Readable.from(iterateChunks(text));
  const rows = [];
  let lineNumber = 1;

  function addRow({ data, errors }) {
    // A malformed quote swallows the following rows, so it cannot be skipped like a single row.
    if (errors.length > 0) throw new ApiError('import_quotes_invalid', { lineNumber });

    const cells = data.map((cell) => cell.trim());
    const cellCount = cells.findLastIndex(Boolean) + 1;
    if (cellCount > 0) rows.push({ lineNumber, cells: cells.slice(0, cellCount) });
    if (rows.length > MAX_PARSED_ROW_COUNT) throw createRowLimitError();
    // A quoted cell can span lines.
    lineNumber += data.join('').split('\n').length;
  }

  // Papa Parse passes an exception of `step` to `error`.
  await new Promise((complete, error) => {
    const delimiter = detectDelimiter(text);
    Papa.parse(chunks, { delimiter, newline: '\n', step: addRow, complete, error });
  }).finally(() => chunks.destroy());
  return rows;
}
