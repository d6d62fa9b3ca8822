import { createRentCostSchema } from '@hanjip/domain/schemas/rentSchemas';
import { Router } from 'express';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { requirePropertyManager } from '../../http/permissions.js';
import { sequencePageQuerySchema } from '../../http/sequencePagination.js';
import { parseId, parseInput } from '../../http/validation.js';
import { createCost, deleteCost, getCostPage } from './costService.js';

const COSTS_PATH = '/spaces/:spaceId/rent-costs';

export function createRentCostRouter(context) {
  const router = Router();

  router.get(COSTS_PATH, requirePropertyManager, async (request, response) => {
    const query = parseInput(sequencePageQuerySchema, request.query);
    response.json(await getCostPage(context, request.membership, query));
  });

  router.post(COSTS_PATH, requirePropertyManager, async (request, response) => {
    const input = parseWriteInput(createRentCostSchema, request);
    sendCreateResult(response, await createCost(context, request.membership, input));
  });

  router.delete(`${COSTS_PATH}/:costId`, requirePropertyManager, async (request, response) => {
    await deleteCost(context, request.membership, parseId(request.params.costId));
    response.status(204).end();
  });

  return router;
}
