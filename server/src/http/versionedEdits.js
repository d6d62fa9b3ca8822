import { ApiError } from './ApiError.js';
import { assertSpaceCurrency } from './permissions.js';
import { insertEditRecord, listEditRecords } from './writeRecordQueries.js';

// An `edit` is `{ resourceType, membership, stored, input }`. `resourceType` also names the error,
// `<resourceType>_version_conflict`, and the field of its details that holds `stored`.

function getRecordKey({ resourceType, membership, stored }) {
  return { spaceId: membership.space.id, resourceId: stored.id, resourceType };
}

function listCallerRecords(transaction, edit) {
  const { profileId } = edit.membership.member;
  const { version } = edit.input;
  return listEditRecords(transaction, getRecordKey(edit), { profileId, version });
}

/** A request that a correction with the same `editId` has replaced no longer counts as applied. */
async function isAlreadyApplied(transaction, edit) {
  const { requestFingerprint, editId } = edit.input;
  const records = await listCallerRecords(transaction, edit);
  const appliedRecord = records.find((record) => record.requestFingerprint === requestFingerprint);
  if (!appliedRecord) return false;
  if (!editId) return true;
  return !records.some(
    (record) => record.editId === editId && record.savedVersion > appliedRecord.savedVersion,
  );
}

/**
 * Throws the version conflict unless `input.version` is the stored one. `hasOnlyOwnEdits` is true
 * if the caller saved every later version under `input.editId`, so a resend overwrites nobody.
 */
export async function assertCurrentVersion(transaction, edit) {
  const { resourceType, stored, input } = edit;
  if (input.version === stored.version) return;

  const records = await listCallerRecords(transaction, edit);
  const ownVersionCount = records.filter(
    ({ editId, baseVersion, savedVersion }) =>
      editId === (input.editId ?? null) && savedVersion > baseVersion,
  ).length;
  throw new ApiError(`${resourceType}_version_conflict`, {
    [resourceType]: stored,
    hasOnlyOwnEdits: input.version + ownVersionCount === stored.version,
  });
}

/**
 * Applies an edit of a versioned resource under the space lock, and returns the resource.
 * The retry of an applied edit returns `stored` as it is, whatever has happened to it since.
 *
 * @param input A result of parseWriteInput.
 * @param assertEditable Optional. Throws if the state of `stored` permits no edit.
 * @param applyEdit Saves the edit and returns the resource.
 */
export async function editOnce(transaction, { assertEditable, applyEdit, ...edit }) {
  const { membership, stored, input } = edit;
  assertSpaceCurrency(membership.space, input);
  const isOutdated = input.version !== stored.version;
  if (isOutdated && (await isAlreadyApplied(transaction, edit))) return stored;
  assertEditable?.();
  await assertCurrentVersion(transaction, edit);

  const resource = await applyEdit();
  await insertEditRecord(transaction, getRecordKey(edit), {
    profileId: membership.member.profileId,
    baseVersion: stored.version,
    requestFingerprint: input.requestFingerprint,
    savedVersion: resource.version,
    editId: input.editId,
  });
  return resource;
}
