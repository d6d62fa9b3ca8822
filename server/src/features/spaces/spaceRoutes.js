import { createSpaceSchema, updateSpaceSchema } from '@hanjip/domain/schemas/spaceSchemas';
import { Router } from 'express';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { buildList } from '../../http/pagination.js';
import { requireManager } from '../../http/permissions.js';
import { parseInput } from '../../http/validation.js';
import { createSpace, deleteSpace, getSpace, listSpaces, updateSpace } from './spaceService.js';

export function createSpaceRouter(context) {
  const router = Router();

  router.get('/spaces', async (request, response) => {
    response.json(buildList(await listSpaces(context.pool, request.profile.id)));
  });

  router.post('/spaces', async (request, response) => {
    const input = parseWriteInput(createSpaceSchema, request);
    sendCreateResult(response, await createSpace(context, request.profile.id, input));
  });

  router.get('/spaces/:spaceId', async (request, response) => {
    response.json(await getSpace(context.pool, request.membership));
  });

  router.patch('/spaces/:spaceId', requireManager, async (request, response) => {
    const changes = parseInput(updateSpaceSchema, request.body);
    response.json(await updateSpace(context, request.membership, changes));
  });

  router.delete('/spaces/:spaceId', requireManager, async (request, response) => {
    await deleteSpace(context, request.membership);
    response.status(204).end();
  });

  return router;
}
