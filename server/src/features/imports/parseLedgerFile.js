import { MAX_IMPORT_PERSON_COUNT, MAX_IMPORT_ROW_COUNT } from '@hanjip/domain/importLimits';
import { CURRENCY_CODES } from '@hanjip/domain/money';
import { normalizeName } from '@hanjip/domain/names';
import { MAX_EXPENSE_TITLE_LENGTH } from '@hanjip/domain/schemas/expenseSchemas';

import { HEADER_LABELS, truncateText } from '../../csv/splitwiseFormat.js';
import { unescapeFormula } from '../../csv/writeCsv.js';
import { ApiError } from '../../http/ApiError.js';
import { mapInBatches } from './batches.js';
import { detectDecimalMark, isNumberText } from './parseAmounts.js';
import { detectDateOrder } from './parseDates.js';
import { CURRENCY_CODE, parseRow, parseTotal } from './parseRow.js';
import { createRowLimitError, readCsvRows } from './readCsvRows.js';

const DIGIT = /\p{Nd}/u;
// readCsvRows refuses a file that contains it.
const CELL_SEPARATOR = '\0';

/** A file has up to ten million person cells, which as strings would take ten times its size. */
function packCells(cells) {
  return Buffer.from(cells.join(CELL_SEPARATOR));
}

function getPersonCells({ packedPersonCells }) {
  return packedPersonCells.length > 0 ? packedPersonCells.toString().split(CELL_SEPARATOR) : [];
}

/** The header is localised, so columns are read by position. */
function toNamedCells({ lineNumber, cells }) {
  // Copied, because a substring keeps the whole text that it was cut from in memory.
  const leadingCells = structuredClone(cells.slice(0, HEADER_LABELS.length));
  const [dateText, description = '', categoryLabel = '', costText = '', currency = ''] =
    leadingCells;
  return {
    lineNumber,
    dateText,
    description,
    title: truncateText(unescapeFormula(description) || categoryLabel, MAX_EXPENSE_TITLE_LENGTH),
    categoryLabel,
    costText,
    currency: currency.normalize('NFKC').replace(/\.$/, '').toUpperCase(),
    packedPersonCells: packCells(cells.slice(HEADER_LABELS.length)),
  };
}

function isDataRow({ dateText, currency }) {
  return DIGIT.test(dateText) && CURRENCY_CODE.test(currency);
}

function isHeaderRow({ dateText, costText, packedPersonCells }) {
  const isLabel = (text) => text !== '' && !DIGIT.test(text);
  return isLabel(dateText) && isLabel(costText) && packedPersonCells.length > 0;
}

/** Returns the people's labels and the rows below the header, which notes may precede. */
function splitAtHeader(rows) {
  const firstDataIndex = Math.max(rows.findIndex(isDataRow), 0);
  const headerIndex = rows.slice(0, firstDataIndex).findLastIndex(isHeaderRow);
  const labels = headerIndex >= 0 && getPersonCells(rows[headerIndex]);
  if (!labels || labels.map(normalizeName).includes('')) {
    throw new ApiError('import_format_invalid');
  }
  if (labels.length > MAX_IMPORT_PERSON_COUNT) {
    throw new ApiError('import_too_many_people', { maxPersonCount: MAX_IMPORT_PERSON_COUNT });
  }
  return { personLabels: labels.map(unescapeFormula), bodyRows: rows.slice(headerIndex + 1) };
}

/** Removes columns that hold no number in any row, such as notes added in a spreadsheet. */
async function dropTextColumns({ personLabels, bodyRows }) {
  const isPersonColumn = personLabels.map(() => false);
  await mapInBatches(bodyRows, (row) => {
    const personCells = getPersonCells(row);
    for (const index of isPersonColumn.keys()) {
      isPersonColumn[index] ||= isNumberText(personCells[index] ?? '');
    }
  });
  if (isPersonColumn.every(Boolean)) return { personLabels, bodyRows };

  // Cells beyond the header are kept, so that their row is reported.
  const filterCells = (cells) => cells.filter((_, index) => isPersonColumn[index] ?? true);
  return {
    personLabels: filterCells(personLabels),
    bodyRows: await mapInBatches(bodyRows, (row) => ({
      ...row,
      packedPersonCells: packCells(filterCells(getPersonCells(row))),
    })),
  };
}

/** Returns the total row of each currency: its last row without a category and a cost. */
function findTotalRows(rows) {
  const candidates = rows.filter(
    (row) => row.categoryLabel === '' && row.costText === '' && CURRENCY_CODE.test(row.currency),
  );
  return new Map(candidates.map((row) => [row.currency, row]));
}

/** Returns the one value of `values` that is not null, or null if there are none or several. */
function findUniqueValue(values) {
  const distinctValues = [...new Set(values)].filter(Boolean);
  return distinctValues.length === 1 ? distinctValues[0] : null;
}

/** A spreadsheet saves a whole file in one notation, so any unambiguous value determines it. */
async function detectNotation(rows) {
  const dateOrders = await mapInBatches(rows, ({ dateText }) => detectDateOrder(dateText));
  const decimalMarks = await mapInBatches(rows, (row) => {
    const amountTexts = new Set([row.costText, ...getPersonCells(row)]);
    return findUniqueValue([...amountTexts].map(detectDecimalMark));
  });
  return { dateOrder: findUniqueValue(dateOrders), decimalMark: findUniqueValue(decimalMarks) };
}

function unpackRow(row) {
  return { ...row, personCells: getPersonCells(row) };
}

/**
 * Parses a Splitwise export into `{ personLabels, rows, totals }`, with one total per currency.
 * A row's `netsMinor` and a total's `totalsMinor` are in its own currency and the order of `personLabels`.
 */
export async function parseLedgerFile(buffer) {
  const fileRows = await readCsvRows(buffer, toNamedCells);
  const { personLabels, bodyRows } = await dropTextColumns(splitAtHeader(fileRows));
  if (personLabels.length === 0) throw new ApiError('import_format_invalid');
  const totalRows = findTotalRows(bodyRows);
  const entryRows = bodyRows.filter((row) => row !== totalRows.get(row.currency));
  if (entryRows.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();

  const options = {
    ...(await detectNotation(bodyRows)),
    personCount: personLabels.length,
  };
  const rows = await mapInBatches(entryRows, (row) => parseRow(unpackRow(row), options));
  return {
    personLabels,
    rows,
    totals: await Promise.all(
      [...totalRows.values()]
        .filter(({ currency }) => CURRENCY_CODES.includes(currency))
        .map((totalRow) => parseTotal(unpackRow(totalRow), rows, options)),
    ),
  };
}
