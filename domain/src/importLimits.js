export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;

/** Counts neither the header nor blank and total rows. */
export const MAX_IMPORT_ROW_COUNT = 50_000;

/** Above the member limit, because an export also has a column for each departed member. */
export const MAX_IMPORT_PERSON_COUNT = 200;

// Every payer and every share is a database row, so these two bound the memory and the rows that one
// file can take.
export const MAX_IMPORT_PAYER_COUNT = 100_000;
export const MAX_IMPORT_SHARE_COUNT = 1_000_000;
