import { createHash } from 'node:crypto';

function isObject(value) {
  return typeof value === 'object' && value !== null;
}

function calculateHash(data) {
  return createHash('sha256').update(data).digest('base64url');
}

/** A JSON.stringify replacer that makes the output independent of key order. */
function sortKeys(key, value) {
  if (!isObject(value) || Array.isArray(value)) return value;
  const sortedKeys = Object.keys(value).sort();
  return Object.fromEntries(sortedKeys.map((name) => [name, value[name]]));
}

/** Returns `parsed` without the fields, at any depth, that `sent` lacks. */
function omitDefaults(parsed, sent) {
  if (!isObject(parsed) || !isObject(sent)) return parsed;
  if (Array.isArray(parsed)) return parsed.map((item, index) => omitDefaults(item, sent[index]));
  const sentKeys = Object.keys(parsed).filter((key) => Object.hasOwn(sent, key));
  return Object.fromEntries(sentKeys.map((key) => [key, omitDefaults(parsed[key], sent[key])]));
}

export function calculateFingerprint(value) {
  return calculateHash(JSON.stringify(value, sortKeys));
}

/**
 * Hashes `files` and the fields of `input` that `body` sent, so a default that a schema gains later
 * leaves the result unchanged. `currency` and `editId` are stored and compared separately.
 * Results are stored: another algorithm would turn the retry of an earlier request into a conflict.
 */
export function calculateRequestFingerprint(input, { body, files = [] }) {
  const { currency, editId, ...fields } = omitDefaults(input, body);
  const fileHashes = files.map(({ hash, buffer }) => hash ?? calculateHash(buffer));
  return calculateFingerprint([fields, fileHashes]);
}
