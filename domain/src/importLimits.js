/** Holds the export of MAX_IMPORT_ROW_COUNT entries that a full space shares, at the largest amounts. */
export const MAX_IMPORT_BYTES = 100 * 1024 * 1024;

/** Counts neither the header nor blank and total rows. */
export const MAX_IMPORT_ROW_COUNT = 50_000;

/** Above the member limit, because an export also has a column for each departed member. */
export const MAX_IMPORT_PERSON_COUNT = 200;
