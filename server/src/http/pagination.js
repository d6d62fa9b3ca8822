import { z } from 'zod';

export function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

function decodeCursor(cursor, parseContext) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    parseContext.addIssue({ code: 'custom', message: 'cursor must be a nextCursor value' });
    return z.NEVER;
  }
}

/** Returns the schema of an optional `cursor` parameter, which decodes to a sort key. */
export function createCursorSchema(sortKeySchema) {
  return z.string().transform(decodeCursor).pipe(sortKeySchema).optional();
}

/** Builds a page from a query with `LIMIT pageSize + 1`: the extra row signals a next page. */
export function buildPage(rows, pageSize, getSortKey) {
  const items = rows.slice(0, pageSize);
  const hasNextPage = rows.length > pageSize;
  return { items, nextCursor: hasNextPage ? encodeCursor(getSortKey(items.at(-1))) : null };
}

/** Builds the response of a list that has no pages. */
export function buildList(items) {
  return { items, nextCursor: null };
}
