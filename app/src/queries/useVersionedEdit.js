import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { apiClient } from '../services/apiClient';
import { ApiError } from '../services/apiErrors';

/**
 * One form's edits of a `resourceType`, 'bill' or 'expense'. An attempt whose response was lost
 * still raises the stored version, so a conflict with only this form's edits is resent.
 */
export function useVersionedEdit(resourceType) {
  const [editId] = useState(() => randomUUID());
  const ownVersionRef = useRef(0);
  const conflictCode = `${resourceType}_version_conflict`;

  async function putEdit(path, request) {
    const version = Math.max(request.version, ownVersionRef.current);
    try {
      return await apiClient.put(path, { ...request, version, editId });
    } catch (error) {
      if (error.code !== conflictCode || !error.details.hasOnlyOwnEdits) throw error;
      ownVersionRef.current = error.details[resourceType].version;
      return apiClient.put(path, { ...request, version: ownVersionRef.current, editId });
    }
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
