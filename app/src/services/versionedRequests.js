/**
 * Calls `sendRequest(version)` for a `resourceType`, 'bill' or 'expense'. An attempt whose response
 * was lost still raises the stored version, so after a conflict with only the sender's own edits
 * this passes that version to `saveVersion` and sends again with it.
 */
export async function sendVersionedRequest({ resourceType, version, saveVersion }, sendRequest) {
  try {
    return await sendRequest(version);
  } catch (error) {
    if (!error.details?.hasOnlyOwnEdits) throw error;
    const storedVersion = error.details[resourceType].version;
    await saveVersion(storedVersion);
    return sendRequest(storedVersion);
  }
}
