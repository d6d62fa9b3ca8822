/** Every response of the API has this header, so that the app can tell it from a proxy's. */
export const API_MARKER_HEADER = 'x-hanjip-api';

/** The app sends its version in this header. */
export const APP_VERSION_HEADER = 'x-app-version';

/** The app identifies each write in this header. Its events then carry that value as `writeId`. */
export const WRITE_ID_HEADER = 'x-write-id';

export const API_RESPONSE_HEADERS = { [API_MARKER_HEADER]: '1' };
