import { AsyncLocalStorage } from 'node:async_hooks';
import { WRITE_ID_HEADER } from '@hanjip/domain/apiHeaders';
import { idSchema } from '@hanjip/domain/schemas/commonSchemas';

const originStorage = new AsyncLocalStorage();

/** Middleware that provides getWriteOrigin to the request. A write id that is no UUID is ignored. */
export function trackWriteOrigin(request, response, next) {
  const writeId = request.get(WRITE_ID_HEADER);
  if (writeId && idSchema.safeParse(writeId).success) {
    originStorage.run({ writeId, profileId: request.profile?.id }, next);
  } else {
    next();
  }
}

/** Returns the `{ writeId, profileId }` of the request being served, if it has a write id. */
export function getWriteOrigin() {
  return originStorage.getStore();
}
