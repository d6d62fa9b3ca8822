import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { apiClient } from '../services/apiClient';
import { ApiError } from '../services/apiErrors';
import { sendVersionedRequest } from '../services/versionedRequests';

/** One form's edits of a `resourceType`, 'bill' or 'expense'. */
export function useVersionedEdit(resourceType) {
  const [editId] = useState(() => randomUUID());
  const ownVersionRef = useRef(0);
  const conflictCode = `${resourceType}_version_conflict`;

  function saveVersion(version) {
    ownVersionRef.current = version;
  }

  function putEdit(path, request) {
    const latestVersion = Math.max(request.version, ownVersionRef.current);
    return sendVersionedRequest({ resourceType, version: latestVersion, saveVersion }, (version) =>
      apiClient.put(path, { ...request, version, editId }),
    );
  }

  /** The `update` of useCreateMutation. A conflict fails like a create of an edited resource. */
  async function putCorrection(path, stored, request) {
    try {
      return await putEdit(path, { ...request, version: stored.version });
    } catch (error) {
      if (error.code !== conflictCode) throw error;
      const details = { stored: error.details[resourceType], isEdited: true };
      throw new ApiError({ code: 'id_reused', message: error.message, details, status: 409 });
    }
  }

  return { putEdit, putCorrection };
}
