import { z } from 'zod';

import { ApiError } from './ApiError.js';
import { calculateFingerprint, calculateRequestFingerprint } from './fingerprints.js';
import { assertSpaceCurrency, withSpaceLock } from './permissions.js';
import { parseInput } from './validation.js';
import { findCreateRecord, insertCreateRecord } from './writeRecordQueries.js';

/** The record of an id that was deleted before it was created matches no request. */
const CANCELLED_FINGERPRINTS = { requestFingerprint: 'cancelled', stateFingerprint: 'cancelled' };

const deletionOptionsSchema = z.object({ cancelsCreate: z.stringbool().optional() });

/** Parses the body of a create or a versioned edit, and adds its `requestFingerprint`. */
export function parseWriteInput(schema, request) {
  const input = parseInput(schema, request.body);
  return { ...input, requestFingerprint: calculateRequestFingerprint(input, request) };
}

function isSameRequest(record, { requestFingerprint, currency = record.currency }) {
  return requestFingerprint === record.requestFingerprint && currency === record.currency;
}

/**
 * Creates a resource under a client-generated id, unless an earlier request already did.
 * Throws id_reused if that request had other content.
 *
 * @param input A result of parseWriteInput.
 * @param editableFields The resource's fields whose change makes `details.isEdited` true.
 * @param findStored Returns the resource with that id if the caller may see it.
 * @param matchesUnrecorded Decides whether the request repeats a resource that has no record, which
 *   version 1.0.0 or a job stored. By default any content does.
 * @param create Inserts with ON CONFLICT (id) DO NOTHING, and returns undefined if the id is taken.
 *   A repeat never calls it, so its checks and side effects run once.
 */
export async function createOnce(transaction, options) {
  const { resourceType, membership, input, findStored, create } = options;
  const { editableFields = [], matchesUnrecorded = () => true } = options;
  const { space, member } = membership;
  const key = { spaceId: space.id, resourceId: input.id, resourceType };

  function calculateStateFingerprint(resource) {
    return calculateFingerprint([input.id, ...editableFields.map((field) => resource[field])]);
  }

  async function resolveRepeat(stored) {
    const record = await findCreateRecord(transaction, key);
    const isOwnId = record ? record.profileId === member.profileId : matchesUnrecorded(stored);
    if (!isOwnId) throw new ApiError('id_conflict');
    if (!record || isSameRequest(record, input)) return { resource: stored, isCreated: false };
    const isEdited = calculateStateFingerprint(stored) !== record.stateFingerprint;
    throw new ApiError('id_reused', { stored, isEdited });
  }

  const storedResource = await findStored();
  if (storedResource) return resolveRepeat(storedResource);

  assertSpaceCurrency(space, input);
  const resource = await create();
  if (!resource) {
    // A concurrent repeat of this request may have committed since the first lookup.
    const concurrentResource = await findStored();
    if (!concurrentResource) throw new ApiError('id_conflict');
    return resolveRepeat(concurrentResource);
  }

  const isFirstCreate = await insertCreateRecord(transaction, key, {
    profileId: member.profileId,
    currency: space.currency,
    requestFingerprint: input.requestFingerprint,
    stateFingerprint: calculateStateFingerprint(resource),
  });
  // A record outlives its resource. The rollback keeps a late retry from undoing the deletion.
  if (!isFirstCreate) throw new ApiError('resource_deleted');
  return { resource, isCreated: true };
}

/** Returns the `cancelsCreate` option of a DELETE request. */
export function parseDeletionOptions(request) {
  return parseInput(deletionOptionsSchema, request.query);
}

/**
 * Returns the result of `deleteStored(transaction, lockedMembership)` under the space lock.
 * A create that timed out can arrive after its own deletion. So with `cancelsCreate`, the error
 * `notFoundCode` records the id instead, and createOnce refuses it from then on.
 */
export function deleteOrCancelCreate(pool, membership, options) {
  const { resourceType, resourceId, notFoundCode, cancelsCreate, deleteStored } = options;

  return withSpaceLock(pool, membership, async (transaction, { space, member }) => {
    try {
      return await deleteStored(transaction, { space, member });
    } catch (error) {
      if (!cancelsCreate || error.code !== notFoundCode) throw error;
    }
    await insertCreateRecord(
      transaction,
      { spaceId: space.id, resourceId, resourceType },
      { profileId: member.profileId, currency: space.currency, ...CANCELLED_FINGERPRINTS },
    );
    return undefined;
  });
}

export function sendCreateResult(response, { resource, isCreated }) {
  response.status(isCreated ? 201 : 200).json(resource);
}
