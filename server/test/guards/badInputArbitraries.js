import { randomUUID } from 'node:crypto';
import { MAX_AMOUNT_MINOR } from '@hanjip/domain/money';
import fc from 'fast-check';
import sharp from 'sharp';
import { RECEIPT_JPEG } from '../support/rentBuilders.js';

const FIELD_GROUPS = ['params', 'query', 'body'];

const UUID = /^[0-9a-f-]{36}$/;
const DATE_OR_INSTANT = /^\d{4}-\d\d-\d\d/;
const PERIOD = /^\d{4}-\d\d$/;

// prettier-ignore
const INTEGERS = [
  0, -1, 1, 2, 31, 32, 10_000, 1_000_001, 2 ** 31 - 1, 2 ** 31, MAX_AMOUNT_MINOR,
  MAX_AMOUNT_MINOR + 1, Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER, 2 ** 53, 2 ** 63,
];
// prettier-ignore
const DATES = [
  '2027-02-30', '2027-02-29', '2027-13-01', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31',
  '2027-3-1', '0000-01-01T00:00:00.000Z', '2027-02-30T00:00:00.000Z', 'infinity', 'today',
];
const PERIODS = ['2027-00', '2027-13', '0000-01', '1900-01', '2027-01', '2027-03', '2199-12'];
// prettier-ignore
const TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', '\u202e\u200b', '😀'.repeat(30), 'a'.repeat(2001), "'; --", '%_\\',
  '{{title}} $t(formerMember)', '__proto__', '../../package.json', 'AAAAAAAA', '000000', 'USD',
  'Mars/Olympus', 'asia/seoul', '+09:00', 'friend_group', 'equal', 'custom', 'refund', 'verified',
  'open',
];
const OTHER_TYPES = [
  null,
  true,
  1.5,
  1e308,
  [],
  [null],
  [[]],
  {},
  { length: 1e9 },
  { toString: 1 },
];

const PNG = await sharp(RECEIPT_JPEG).png().toBuffer();
const MISLABELLED_FILES = [
  Buffer.alloc(0),
  PNG.subarray(0, -30),
  await sharp(RECEIPT_JPEG).gif().toBuffer(),
  await sharp(RECEIPT_JPEG).webp().toBuffer(),
  Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  Buffer.from('%PDF-1.7'),
  Buffer.from('date,title\n"\0'),
  Buffer.concat([RECEIPT_JPEG.subarray(0, 3), PNG]),
];
const BAD_HEADERS = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json' },
  { 'Content-Type': 'application/json; charset=utf-7' },
  { 'Content-Type': 'application/json; charset=latin1' },
  { 'Content-Type': 'application/x-www-form-urlencoded' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': 'multipart/form-data; boundary=other' },
  { 'Content-Type': 'multipart/mixed; boundary="' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'br' },
  { 'Content-Encoding': 'unknown' },
  { Authorization: 'Bearer \xff' },
];
const BAD_PATH_SUFFIXES = ['%', '%00', '%E0%A4%A', '?cursor=%00', '?cursor=a&cursor=b', '?a[]=%FF'];

/** Lists `{ keys, value }` for `value` and for everything nested in it. */
function listNestedFields(value, keys) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [
    { keys, value },
    ...entries.flatMap(([key, child]) => listNestedFields(child, [...keys, key])),
  ];
}

/** Lists every path parameter, query parameter and body field of `request`, nested ones included. */
export function listFields(request) {
  return FIELD_GROUPS.flatMap((group) => listNestedFields(request[group], [group]).slice(1));
}

/** Returns a copy of `container` that has `value` at `keys`. */
export function replaceField(container, [key, ...nestedKeys], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = nestedKeys.length > 0 ? replaceField(container[key], nestedKeys, value) : value;
  return copy;
}

/** Values of the field's own type pass the first checks, and so reach the service and the database. */
function listValuesOfSameType(value, knownIds) {
  if (typeof value === 'number') return INTEGERS;
  if (Array.isArray(value)) return [[], [...value, ...value], Array(101).fill(value[0])];
  if (UUID.test(value)) return [...knownIds, value.toUpperCase(), randomUUID()];
  if (DATE_OR_INSTANT.test(value)) return DATES;
  if (PERIOD.test(value)) return PERIODS;
  return TEXTS;
}

function createValueArbitrary(value, knownIds) {
  return fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...listValuesOfSameType(value, knownIds)) },
    { weight: 2, arbitrary: fc.constantFrom(undefined, ...OTHER_TYPES, ...TEXTS, ...INTEGERS) },
    { weight: 1, arbitrary: fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }) },
  );
}

/** Generates copies of `container` in which one of `fields` has another value. */
function createFieldArbitrary(container, fields, knownIds) {
  return fc.oneof(
    ...fields.map(({ keys, value }) =>
      createValueArbitrary(value, knownIds).map((newValue) =>
        replaceField(container, keys, newValue),
      ),
    ),
  );
}

/** Generates `bytes` cut short, or with one byte replaced. */
function createCorruptBytesArbitrary(bytes) {
  const index = fc.nat(bytes.length - 1);
  return fc.oneof(
    index.map((length) => bytes.subarray(0, length)),
    fc.tuple(index, fc.nat(255)).map(([at, byte]) => Buffer.from(bytes).fill(byte, at, at + 1)),
  );
}

function createFilesArbitrary([file]) {
  return fc.oneof(
    createCorruptBytesArbitrary(file.contents).map((contents) => [{ ...file, contents }]),
    fc.constantFrom(...MISLABELLED_FILES).map((contents) => [{ ...file, contents }]),
    fc.constantFrom(...MISLABELLED_FILES).map((contents) => [file, { ...file, contents }]),
    fc.constantFrom(...TEXTS).map((fileName) => [{ ...file, fileName, type: 'text/html' }]),
    fc.constantFrom([], Array(4).fill(file), [{ ...file, fieldName: 'other' }]),
  );
}

/**
 * Generates requests that differ from the valid `request` in one field or in their files.
 * Returns undefined for a request without any input.
 */
export function createRequestArbitrary(request, knownIds) {
  const fields = listFields(request);
  if (fields.length === 0) return undefined;

  const fieldArbitrary = createFieldArbitrary(request, fields, knownIds);
  if (!request.files) return fieldArbitrary;
  return fc.oneof(
    fieldArbitrary,
    createFilesArbitrary(request.files).map((files) => ({ ...request, files })),
  );
}

/** Generates copies of the valid, encoded `message` with a broken path, header or payload. */
export function createMessageArbitrary(message) {
  const { path, headers, payload } = message;
  const changes = [
    fc.constantFrom(...BAD_PATH_SUFFIXES).map((suffix) => ({ path: path + suffix })),
    fc.constantFrom(...BAD_HEADERS).map((header) => ({ headers: { ...headers, ...header } })),
    ...(payload ? [createCorruptBytesArbitrary(payload).map((bytes) => ({ payload: bytes }))] : []),
  ];
  return fc.oneof(...changes).map((change) => ({ ...message, ...change }));
}

/** Generates `{ data, isBinary }` socket frames: `validFrames` with a fault, and arbitrary data. */
export function createFrameArbitrary(validFrames, knownIds) {
  const toBytes = (value) => Buffer.from(JSON.stringify(value));
  const changedFrames = validFrames.flatMap((frame) => [
    createFieldArbitrary(frame, listNestedFields(frame, []).slice(1), knownIds).map(toBytes),
    createCorruptBytesArbitrary(toBytes(frame)),
  ]);
  return fc.record({
    data: fc.oneof(...changedFrames, fc.jsonValue().map(toBytes), fc.uint8Array()),
    isBinary: fc.boolean(),
  });
}
