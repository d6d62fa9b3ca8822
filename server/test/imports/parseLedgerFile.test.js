import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_IMPORT_PERSON_COUNT, MAX_IMPORT_ROW_COUNT } from '@hanjip/domain/importLimits';
import Papa from 'papaparse';

import { parseLedgerFile } from '../../src/features/imports/parseLedgerFile.js';
import { buildCsv, ENGLISH_CSV } from '../support/importBuilders.js';

const TEA_ROW = '2026-11-02,Tea,General,6.00,USD,4.00,-2.00,-2.00';

function parseCsv(csv) {
  return parseLedgerFile(Buffer.from(csv));
}

async function parseRow(row) {
  const { rows } = await parseCsv(buildCsv([row]));
  return rows[0];
}

/** Returns what a file means, without line numbers and letter case. */
async function parseNormalizedValues(csv) {
  const { rows, totals, ...file } = await parseCsv(csv);
  const values = [...rows, ...totals].map(({ lineNumber, ...row }) => row);
  return JSON.parse(JSON.stringify({ ...file, values }).toLowerCase());
}

function toSemicolonCsv(csv) {
  const rows = Papa.parse(csv).data.map((cells) => cells.map((cell) => cell.replace('.', ',')));
  return Papa.unparse(rows, { delimiter: ';' });
}

const EQUIVALENT_FILES = {
  'a byte order mark': `\ufeff${ENGLISH_CSV}`,
  'CRLF line endings': ENGLISH_CSV.replaceAll('\n', '\r\n'),
  'mixed line endings': ENGLISH_CSV.replaceAll('0\n', '0\r\n'),
  'rows of empty cells': ENGLISH_CSV.replaceAll('\n\n', '\n,,,,,,,\n\n'),
  'a note above the header': `Note: does not include group expenses, 2026\n\n${ENGLISH_CSV}`,
  'semicolons and decimal commas': toSemicolonCsv(ENGLISH_CSV),
  'a note above semicolons': `Our flat\r\n${toSemicolonCsv(ENGLISH_CSV)}`,
  'a column of notes': ENGLISH_CSV.replace('Chandra\n', 'Chandra,Notes\n').replace(
    '-35.00',
    '-35.00,Used',
  ),
  'upper case': ENGLISH_CSV.toUpperCase(),
  'lower case': ENGLISH_CSV.toLowerCase(),
  'day-first dates': ENGLISH_CSV.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3/$2/$1'),
  'month-first dates': ENGLISH_CSV.replace(/(\d{4})-(\d\d)-0?(\d+)/g, '$2/$3/$1'),
  'Korean dates': ENGLISH_CSV.replace(/(\d{4})-(\d\d)-0?(\d+)/g, '$1. $2. $3.'),
  'trailing minus signs': ENGLISH_CSV.replace(/,-([\d.]+)/g, ',$1-'),
  'full-width currency codes': ENGLISH_CSV.replace('USD', 'ＵＳＤ'),
  'no trailing zeros': ENGLISH_CSV.replaceAll('.00', ''),
  'accounting negatives': ENGLISH_CSV.replace(/,-([\d.]+)/g, ',($$$1)'),
};

for (const [description, csv] of Object.entries(EQUIVALENT_FILES)) {
  test(`reads the same values from a file with ${description}`, async () => {
    assert.deepEqual(await parseNormalizedValues(csv), await parseNormalizedValues(ENGLISH_CSV));
  });
}

for (const dateText of [
  '2-Nov-26',
  '46328',
  '2 Nov 2026',
  '2026년 11월 2일',
  'November 2, 2026',
  'Monday, 2 November 2026',
  '2 de noviembre de 2026',
]) {
  test(`reads the date ${dateText}`, async () => {
    const { date } = await parseRow(TEA_ROW.replace('2026-11-02', `"${dateText}"`));

    assert.equal(date, '2026-11-02');
  });
}

const SKIPPED_ROWS = [
  ['other_currency', '2026-11-02,Tea,General,6.00,BTC,4.00,-2.00,-2.00'],
  ['columns_invalid', '2026-11-02,Tea, milk,General,6.00,USD,4.00,-2.00,-2.00'],
  ['date_invalid', '2026-02-30,Tea,General,6.00,USD,4.00,-2.00,-2.00'],
  ['amount_invalid', '2026-11-02,Tea,General,6.00,USD,four,-2.00,-2.00'],
  ['amount_too_large', '2026-11-02,Tea,General,1000000000.01,USD,4.00,-2.00,-2.00'],
  ['row_unbalanced', '2026-11-02,Tea,General,6.00,USD,4.01,-2.00,-2.00'],
  ['cost_too_small', '2026-11-02,Tea,General,3.00,USD,4.00,-2.00,-2.00'],
  ['no_balance_change', '2026-11-02,Tea,General,6.00,USD,0.00,0.00,0.00'],
];

for (const [expectedCode, row] of SKIPPED_ROWS) {
  test(`skips only the faulty row, with ${expectedCode}`, async () => {
    const { rows } = await parseCsv(buildCsv([row, TEA_ROW]));

    assert.deepEqual(
      rows.map(({ skipCode }) => skipCode),
      [expectedCode, undefined],
    );
  });
}

const REFUSED_FILES = [
  ['Latin-1 text', Buffer.from(buildCsv([TEA_ROW], 'José,B,C'), 'latin1'), 'import_not_utf8'],
  ['UTF-16 text', Buffer.from(ENGLISH_CSV, 'utf16le'), 'import_not_utf8'],
  ['an empty file', '', 'import_format_invalid'],
  ['a bank statement', 'Date,Payee,Amount\n2026-11-02,Shop,6.00', 'import_format_invalid'],
  [
    'a file of another app that names the payer in a text column',
    'Date,Title,Category,Amount,Currency,Paid by\n2026-11-02,Tea,Food,6.00,USD,Asha',
    'import_format_invalid',
  ],
  ['a file without a header', `${TEA_ROW}\n${TEA_ROW}`, 'import_format_invalid'],
  [
    'one row above the limit',
    buildCsv(Array(MAX_IMPORT_ROW_COUNT + 1).fill(TEA_ROW)),
    'import_too_many_rows',
  ],
  [
    'one person above the limit',
    buildCsv(
      [TEA_ROW],
      Array(MAX_IMPORT_PERSON_COUNT + 1)
        .fill('Sam')
        .join(),
    ),
    'import_too_many_people',
  ],
  [
    'a line of two million cells',
    buildCsv([TEA_ROW + ','.repeat(2_000_000)]),
    'import_format_invalid',
  ],
];

for (const [description, content, code] of REFUSED_FILES) {
  test(`refuses ${description} with ${code}`, async () => {
    await assert.rejects(parseCsv(content), { code });
  });
}

test('stops at the row limit without reading the rest of the file', async () => {
  const rows = [...Array(2 * MAX_IMPORT_ROW_COUNT).fill('x'), '"unclosed'];

  await assert.rejects(parseCsv(buildCsv(rows)), { code: 'import_too_many_rows' });
});

test('stops at an open quote without reading the rest of the file', async () => {
  const rows = ['"unclosed', ...Array(MAX_IMPORT_ROW_COUNT).fill(TEA_ROW), 'closed"', TEA_ROW];

  await assert.rejects(parseCsv(buildCsv(rows)), {
    code: 'import_quotes_invalid',
    details: { lineNumber: 2 },
  });
});

test('names the line and value of a date that could be day-first or month-first', async () => {
  await assert.rejects(parseRow('01/02/2026,Tea,General,6.00,USD,4.00,-2.00,-2.00'), {
    code: 'import_date_ambiguous',
    details: { lineNumber: 2, value: '01/02/2026' },
  });
});

test('refuses a file whose dates prove both orders', async () => {
  const rows = ['20/11/2026', '11/20/2026'].map((date) => TEA_ROW.replace('2026-11-02', date));

  await assert.rejects(parseCsv(buildCsv(rows)), { code: 'import_date_ambiguous' });
});

test('names the line and value of an amount that could be a thousand or a fraction', async () => {
  await assert.rejects(parseRow('2026-11-02,Tea,General,1.500,USD,1.500,-1.500,0'), {
    code: 'import_amount_ambiguous',
    details: { lineNumber: 2, value: '1.500' },
  });
});

test('names the line of an unclosed quote', async () => {
  await assert.rejects(parseCsv(buildCsv([TEA_ROW, TEA_ROW.replace('Tea', '"Tea'), TEA_ROW])), {
    code: 'import_quotes_invalid',
    details: { lineNumber: 3 },
  });
});

test('reads thousands separators in won', async () => {
  const row = await parseRow('2026-11-02,Gas,General,"30,000",KRW,"20,000","-20,000",0');

  assert.deepEqual(row.netsMinor, [20000, -20000, 0]);
});

test('rounds decimals of won so that the row still sums to 0', async () => {
  const row = await parseRow('2026-11-02,Gas,General,10000.00,KRW,6666.66,-3333.33,-3333.33');

  assert.deepEqual(row.netsMinor, [6666, -3333, -3333]);
});

test('counts the lines inside a quoted cell', async () => {
  const { rows } = await parseCsv(buildCsv([TEA_ROW.replace('Tea', '"Tea\nand milk"'), TEA_ROW]));

  assert.equal(rows[1].lineNumber, 4);
});

test('shortens a long title without splitting a character', async () => {
  const row = await parseRow(TEA_ROW.replace('Tea', `a${'🍵'.repeat(60)}`));

  assert.equal(row.title, `a${'🍵'.repeat(49)}`);
});

test('keeps the nets of a refund, whose cost is negative', async () => {
  const row = await parseRow('2026-11-02,Refund,General,-6.00,USD,-4.00,2.00,2.00');

  assert.deepEqual([row.costMinor, row.netsMinor], [600, [-400, 200, 200]]);
});
