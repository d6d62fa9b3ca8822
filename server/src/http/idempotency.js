import { ApiError } from './ApiError.js';

/**
 * Creates a resource under a client-generated id, unless an earlier request already did.
 *
 * @param findStored Returns the resource with that id if it belongs to the caller.
 * @param create Inserts with ON CONFLICT (id) DO NOTHING, and returns undefined if the id is taken.
 *   A repeat never calls it, so its checks and side effects run once.
 */
export async function createOnce({ findStored, create }) {
  const storedResource = await findStored();
  if (storedResource) return { resource: storedResource, isCreated: false };
  const createdResource = await create();
  if (createdResource) return { resource: createdResource, isCreated: true };
  // A concurrent repeat of this request may have committed since the first lookup.
  const concurrentResource = await findStored();
  if (concurrentResource) return { resource: concurrentResource, isCreated: false };
  throw new ApiError('id_conflict');
}

export function sendCreateResult(response, { resource, isCreated }) {
  response.status(isCreated ? 201 : 200).json(resource);
}
