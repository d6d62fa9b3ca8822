import { calendarDateSchema } from '@hanjip/domain/schemas/commonSchemas';
import { createSettlementSchema } from '@hanjip/domain/schemas/settlementSchemas';
import { Router } from 'express';
import { z } from 'zod';

import { parseDeletionOptions, parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { buildPage, createCursorSchema } from '../../http/pagination.js';
import { parseId, parseInput } from '../../http/validation.js';
import { getOrCreatePlan } from './settlementPlanService.js';
import { listSettlements } from './settlementQueries.js';
import { createSettlement, getSettlement, undoSettlement } from './settlementService.js';

const PAGE_SIZE = 20;

const listQuerySchema = z.object({
  cursor: createCursorSchema(z.tuple([calendarDateSchema, z.int()])),
});

export function createSettlementRouter(context) {
  const router = Router();

  router.post('/spaces/:spaceId/settlement-plan', async (request, response) => {
    response.json(await getOrCreatePlan(context, request.membership));
  });

  router.get('/spaces/:spaceId/settlements', async (request, response) => {
    const { cursor } = parseInput(listQuerySchema, request.query);
    const settlements = await listSettlements(context.pool, request.membership.space.id, {
      cursor,
      limit: PAGE_SIZE + 1,
    });
    response.json(
      buildPage(settlements, PAGE_SIZE, (row) => [row.settlementDate, row.sequenceNumber]),
    );
  });

  router.post('/spaces/:spaceId/settlements', async (request, response) => {
    const input = parseWriteInput(createSettlementSchema, request);
    sendCreateResult(response, await createSettlement(context, request.membership, input));
  });

  router.get('/spaces/:spaceId/settlements/:settlementId', async (request, response) => {
    const settlementId = parseId(request.params.settlementId);
    response.json(await getSettlement(context.pool, request.membership.space, settlementId));
  });

  router.delete('/spaces/:spaceId/settlements/:settlementId', async (request, response) => {
    const settlementId = parseId(request.params.settlementId);
    await undoSettlement(context, request.membership, settlementId, parseDeletionOptions(request));
    response.status(204).end();
  });

  return router;
}
