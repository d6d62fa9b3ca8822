import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { MAX_IMPORT_ROW_COUNT } from '@hanjip/domain/importLimits';
import Papa from 'papaparse';

import { ApiError } from '../../http/ApiError.js';

const CHUNK_BYTES = 32 * 1024;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

// Parsing stops at each of these. The margin is for notes, the header and the total rows.
const MAX_PARSED_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 500;
// Above the rows of a spreadsheet, which can save each of them as a blank line.
const MAX_LINE_COUNT = 1_100_000;
const MAX_ROW_BYTES = 1024 * 1024;

const CURRENCY_CELL = /[,;|\t][ "]{0,4}[a-z]{3}[ "]{0,4}[,;|\t]/i;

/**
 * Papa Parse prefers the delimiter that gives its first rows equal lengths, which a note above the
 * header defeats. It is therefore given only lines that have a currency cell.
 */
function detectDelimiter(buffer) {
  const lines = buffer.toString('utf8', 0, CHUNK_BYTES).split(/[\r\n]+/);
  const sample = lines.filter((line) => CURRENCY_CELL.test(line)).join('\n');
  return Papa.parse(sample, { preview: 1 }).meta.delimiter;
}

function isLineStart(buffer, index) {
  const previousByte = buffer[index - 1];
  return previousByte === CARRIAGE_RETURN
    ? buffer[index] !== LINE_FEED
    : previousByte === LINE_FEED;
}

function findChunkEnd(buffer, startIndex) {
  let endIndex = startIndex + CHUNK_BYTES;
  while (endIndex < buffer.length && !isLineStart(buffer, endIndex)) {
    if (endIndex - startIndex > MAX_ROW_BYTES) throw new ApiError('import_format_invalid');
    endIndex += 1;
  }
  return endIndex;
}

/** Yields whole lines with \n endings, and lets the event loop run between chunks. */
async function* iterateChunks(buffer) {
  const decoder = new TextDecoder();
  let startIndex = 0;
  while (startIndex < buffer.length) {
    const endIndex = findChunkEnd(buffer, startIndex);
    const text = decoder.decode(buffer.subarray(startIndex, endIndex), { stream: true });
    yield text.replace(/\r\n?/g, '\n');
    startIndex = endIndex;
    await setImmediate();
  }
}

export function createRowLimitError() {
  return new ApiError('import_too_many_rows', { maxRowCount: MAX_IMPORT_ROW_COUNT });
}

/**
 * Returns `mapRow({ lineNumber, cells })` of each non-blank row, whose cells are trimmed and have no
 * trailing blanks.
 */
export async function readCsvRows(buffer, mapRow) {
  // UTF-16 text of ASCII characters is valid UTF-8, with a NUL byte beside each character.
  if (!isUtf8(buffer) || buffer.includes(0)) throw new ApiError('import_not_utf8');

  const chunks = Readable.from(iterateChunks(buffer));
  const rows = [];
  let lineNumber = 1;
  let openRowLength = 0;

  function createQuotesError() {
    return new ApiError('import_quotes_invalid', { lineNumber });
  }

  function addRow({ data, errors }) {
    // A malformed quote swallows the following rows, so it cannot be skipped like a single row.
    if (errors.length > 0) throw createQuotesError();

    const cells = data.map((cell) => cell.trim());
    const cellCount = cells.findLastIndex(Boolean) + 1;
    if (cellCount > 0) rows.push(mapRow({ lineNumber, cells: cells.slice(0, cellCount) }));
    if (rows.length > MAX_PARSED_ROW_COUNT || lineNumber > MAX_LINE_COUNT)
      throw createRowLimitError();
    // A quoted cell can span lines.
    lineNumber += data.join('').split('\n').length;
    openRowLength = 0;
  }

  // Papa Parse passes an exception of `step` to `error`.
  await new Promise((complete, error) => {
    // It also parses a row with an open quote again for every further chunk.
    chunks.on('data', ({ length }) => {
      if (openRowLength > MAX_ROW_BYTES) error(createQuotesError());
      openRowLength += length;
    });
    const delimiter = detectDelimiter(buffer);
    Papa.parse(chunks, { delimiter, newline: '\n', step: addRow, complete, error });
  }).finally(() => chunks.destroy());
  return rows;
}
