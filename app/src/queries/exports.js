import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '../hooks/useAdapters';
import { apiClient } from '../services/apiClient';
import { ApiError } from '../services/apiErrors';

const EXPORT_TIMEOUT_MS = 5 * 60_000;
const BYTE_ORDER_MARK = '\ufeff';

// ASCII punctuation and spaces, which include every character that a path or a URI reserves.
const UNSAFE_FILE_NAME_CHARACTERS = /[^\w\u0080-\uffff]+/g;

/** Decoding a response can drop its byte order mark, without which Excel garbles Korean text. */
function encodeCsv(text) {
  return new TextEncoder().encode(text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text);
}

/** Downloads a CSV file and opens the share sheet. `locateFile` maps the variables to its request. */
function useShareCsvMutation(locateFile) {
  const { documents } = useAdapters();

  return useMutation({
    async mutationFn(variables) {
      const { path, params, nameParts } = locateFile(variables);
      const text = await apiClient.get(path, { params, timeout: EXPORT_TIMEOUT_MS });
      const baseName = nameParts.filter(Boolean).join('-');
      const fileName = `${baseName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-')}.csv`;
      await documents.shareCsvFile({ fileName, bytes: encodeCsv(text) }).catch(({ message }) => {
        throw new ApiError({ code: 'share_failed', message });
      });
    },
  });
}

/** Shares `<resource>.csv` of `space`. */
export function useShareExportMutation(space, resource) {
  return useShareCsvMutation(({ year }) => ({
    path: `/spaces/${space.id}/${resource}.csv`,
    params: { year },
    nameParts: [space.name, resource, year],
  }));
}

/** Shares the rent payments of every managed property in one year. */
export function useShareYearPaymentsMutation() {
  return useShareCsvMutation(({ year }) => ({
    path: `/dashboard/years/${year}/payments.csv`,
    nameParts: ['rent-payments', year],
  }));
}
