import {
  MAX_IMPORT_PAYER_COUNT,
  MAX_IMPORT_PERSON_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_SHARE_COUNT,
} from '@hanjip/domain/importLimits';
import { MAX_AMOUNT_MINOR } from '@hanjip/domain/money';
import { MAX_EXPENSE_TITLE_LENGTH } from '@hanjip/domain/schemas/expenseSchemas';
import { sumIntegers } from '@hanjip/domain/splits';

import { iterateBatches, mapInBatches } from '../../csv/batches.js';
import { unescapeFormula } from '../../csv/writeCsv.js';
import { ApiError } from '../../http/ApiError.js';
import {
  detectDecimalMark,
  isNumberText,
  MILLIS_PER_MINOR,
  parseMillis,
  roundToMinor,
  roundToZeroSum,
} from './parseAmounts.js';
import { detectDateOrder, parseDate } from './parseDates.js';
import { createRowLimitError, readCsvRows } from './readCsvRows.js';
import { fitText, HEADER_LABELS, isPaymentLabel, parseCategory } from './splitwiseFormat.js';

const CURRENCY_CODE = /^[A-Z]{3}$/;
const ZERO_CELL = /^[-0.,]*$/;
const DIGIT = /\p{Nd}/u;

/** The header is localised, so columns are read by position. */
function nameCells({ lineNumber, cells }) {
  const [dateText, description = '', categoryLabel = '', costText = '', currency = ''] = cells;
  return {
    lineNumber,
    dateText,
    title: fitText(unescapeFormula(description) || categoryLabel, MAX_EXPENSE_TITLE_LENGTH),
    categoryLabel,
    costText,
    currency: currency.toUpperCase(),
    personCells: cells.slice(HEADER_LABELS.length),
  };
}

function isDataRow({ dateText, currency }) {
  return DIGIT.test(dateText) && CURRENCY_CODE.test(currency);
}

function isHeaderRow({ dateText, costText, personCells }) {
  const isLabel = (text) => text !== '' && !DIGIT.test(text);
  return isLabel(dateText) && isLabel(costText) && personCells.length > 0;
}

/** Returns the people's labels and the rows below the header, which notes may precede. */
function splitAtHeader(rows) {
  const firstDataIndex = Math.max(rows.findIndex(isDataRow), 0);
  const headerIndex = rows.slice(0, firstDataIndex).findLastIndex(isHeaderRow);
  const labels = rows[headerIndex]?.personCells;
  if (!labels || labels.includes('')) throw new ApiError('import_format_invalid');
  if (labels.length > MAX_IMPORT_PERSON_COUNT) {
    throw new ApiError('import_too_many_people', { maxPersonCount: MAX_IMPORT_PERSON_COUNT });
  }
  return { personLabels: labels.map(unescapeFormula), bodyRows: rows.slice(headerIndex + 1) };
}

/** Removes columns that hold no number in any row, such as notes added in a spreadsheet. */
async function dropTextColumns({ personLabels, bodyRows }) {
  const isPersonColumn = personLabels.map(() => false);
  await mapInBatches(bodyRows, ({ personCells }) => {
    for (const index of isPersonColumn.keys()) {
      isPersonColumn[index] ||= isNumberText(personCells[index] ?? '');
    }
  });
  // Cells beyond the header are kept, so that their row is reported.
  const filterCells = (cells) => cells.filter((_, index) => isPersonColumn[index] ?? true);
  return {
    personLabels: filterCells(personLabels),
    bodyRows: await mapInBatches(bodyRows, (row) => ({
      ...row,
      personCells: filterCells(row.personCells),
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
function findConsensus(values) {
  const distinctValues = [...new Set(values)].filter(Boolean);
  return distinctValues.length === 1 ? distinctValues[0] : null;
}

/** A spreadsheet saves a whole file in one notation, so one clear value explains the unclear. */
async function detectNotation(rows) {
  const dateOrders = await mapInBatches(rows, ({ dateText }) => detectDateOrder(dateText));
  const decimalMarks = await mapInBatches(rows, ({ costText, personCells }) =>
    findConsensus([costText, ...personCells].map(detectDecimalMark)),
  );
  return { dateOrder: findConsensus(dateOrders), decimalMark: findConsensus(decimalMarks) };
}

/** A blank cell is 0, and so is the dash of a spreadsheet's accounting format. */
function parsePersonCells(row, options) {
  return Array.from({ length: options.personCount }, (_, personIndex) => {
    const text = row.personCells[personIndex] ?? '';
    return text === '' || text === '-' ? 0 : parseMillis(text, options);
  });
}

function sumCredits(amounts) {
  return sumIntegers(amounts.filter((amount) => amount > 0));
}

function findAmountFault(costMillis, netsMillis) {
  const amounts = [costMillis, ...netsMillis];
  if (amounts.includes(null)) return 'amount_invalid';
  if (amounts.some((millis) => Math.abs(millis) > MAX_AMOUNT_MINOR * MILLIS_PER_MINOR)) {
    return 'amount_too_large';
  }
  if (roundToMinor(sumIntegers(netsMillis)) !== 0) return 'row_unbalanced';
  if (sumCredits(netsMillis) > Math.abs(costMillis)) return 'cost_too_small';
  return null;
}

/** Returns a row with its values, or with the `skipCode` that says why it has none. */
function parseRow(row, fileOptions) {
  const { lineNumber, title, currency, categoryLabel } = row;
  const options = { ...fileOptions, lineNumber };
  const skipRow = (skipCode) => ({ lineNumber, title, skipCode });

  if (!CURRENCY_CODE.test(currency) || row.personCells.length > options.personCount) {
    return skipRow('columns_invalid');
  }
  if (currency !== options.currency) return { ...skipRow('other_currency'), currency };

  const date = parseDate(row.dateText, options);
  if (!date) return skipRow('date_invalid');

  const costMillis = parseMillis(row.costText, options);
  const netsMillis = parsePersonCells(row, options);
  const amountFault = findAmountFault(costMillis, netsMillis);
  if (amountFault) return skipRow(amountFault);

  const netsMinor = roundToZeroSum(netsMillis);
  const creditMinor = sumCredits(netsMinor);
  if (creditMinor === 0) return skipRow('no_balance_change');

  // A refund has a negative cost, and its cells already have the right signs. Rounding can lift the
  // credits above the cost.
  const costMinor = Math.max(roundToMinor(Math.abs(costMillis)), creditMinor);
  const isBetweenTwoPeople = netsMinor.filter(Boolean).length === 2;
  return {
    lineNumber,
    date,
    title: title || date,
    category: parseCategory(categoryLabel),
    isPayment: isPaymentLabel(categoryLabel) && isBetweenTwoPeople && costMinor === creditMinor,
    costMinor,
    netsMinor,
  };
}

/** Throws as soon as the sum of `countRow(row)` exceeds `maxCount`. */
async function assertCountAtMost(maxCount, rows, countRow) {
  let count = 0;
  for await (const batch of iterateBatches(rows)) {
    count += sumIntegers(batch.map(countRow));
    if (count > maxCount) throw new ApiError('import_too_many_shares', { maxCount });
  }
}

function countShares({ personCells }) {
  return personCells.filter((text) => !ZERO_CELL.test(text)).length;
}

function countPayers({ netsMinor = [] }) {
  return netsMinor.filter((netMinor) => netMinor > 0).length;
}

function parseTotals(totalRow, options) {
  if (!totalRow) return [];
  return parsePersonCells(totalRow, { ...options, lineNumber: totalRow.lineNumber }).map(
    (millis) => (millis === null ? null : roundToMinor(millis)),
  );
}

/**
 * Parses a Splitwise export into `{ personLabels, rows, totalsMinor }`. Each row's `netsMinor` and
 * `totalsMinor` are in the order of `personLabels`. Rows in another `currency` get a `skipCode`.
 */
export async function parseLedgerFile(buffer, currency) {
  const fileRows = await mapInBatches(await readCsvRows(buffer), nameCells);
  const { personLabels, bodyRows } = await dropTextColumns(splitAtHeader(fileRows));
  const totalRows = findTotalRows(bodyRows);
  const entryRows = bodyRows.filter((row) => row !== totalRows.get(row.currency));
  if (entryRows.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();
  await assertCountAtMost(MAX_IMPORT_SHARE_COUNT, entryRows, countShares);

  const options = {
    ...(await detectNotation(bodyRows)),
    currency,
    personCount: personLabels.length,
  };
  const rows = await mapInBatches(entryRows, (row) => parseRow(row, options));
  await assertCountAtMost(MAX_IMPORT_PAYER_COUNT, rows, countPayers);
  return {
    personLabels,
    rows,
    totalsMinor: parseTotals(totalRows.get(currency), options),
  };
}
