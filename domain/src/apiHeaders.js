/** Every response of the API has this header, so that the app can tell it from a proxy's. */
export const API_MARKER_HEADER = 'x-hanjip-api';

export const API_RESPONSE_HEADERS = { [API_MARKER_HEADER]: '1' };
