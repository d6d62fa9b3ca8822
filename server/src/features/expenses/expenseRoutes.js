import { calendarDateSchema } from '@hanjip/domain/schemas/commonSchemas';
import {
  createExpenseSchema,
  deleteExpenseSchema,
  expenseFilterSchema,
  partialExpenseEditSchema,
} from '@hanjip/domain/schemas/expenseSchemas';
import { Router } from 'express';
import { z } from 'zod';

import { parseDeletionOptions, parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { createCursorSchema } from '../../http/pagination.js';
import { parseId, parseInput } from '../../http/validation.js';
import { getExpensePage } from './expenseListService.js';
import {
  createExpense,
  deleteExpense,
  getExpense,
  restoreExpense,
  updateExpense,
} from './expenseService.js';

const listQuerySchema = expenseFilterSchema.extend({
  cursor: createCursorSchema(z.tuple([calendarDateSchema, z.int()])),
});

export function createExpenseRouter(context) {
  const { pool } = context;
  const router = Router();

  router.get('/spaces/:spaceId/expenses', async (request, response) => {
    const query = parseInput(listQuerySchema, request.query);
    response.json(await getExpensePage(context, request.membership, query));
  });

  router.post('/spaces/:spaceId/expenses', async (request, response) => {
    const input = parseWriteInput(createExpenseSchema, request);
    sendCreateResult(response, await createExpense(context, request.membership, input));
  });

  router.get('/spaces/:spaceId/expenses/:expenseId', async (request, response) => {
    const expenseId = parseId(request.params.expenseId);
    response.json(await getExpense(pool, request.membership.space.id, expenseId));
  });

  router.put('/spaces/:spaceId/expenses/:expenseId', async (request, response) => {
    const expenseId = parseId(request.params.expenseId);
    const input = parseWriteInput(partialExpenseEditSchema, request);
    response.json(await updateExpense(context, request.membership, expenseId, input));
  });

  router.delete('/spaces/:spaceId/expenses/:expenseId', async (request, response) => {
    const expenseId = parseId(request.params.expenseId);
    // Some proxies drop the body of a DELETE, so the query string can carry the version too.
    const input = parseInput(deleteExpenseSchema, { ...request.query, ...request.body });
    const options = { ...input, ...parseDeletionOptions(request) };
    await deleteExpense(context, request.membership, expenseId, options);
    response.status(204).end();
  });

  router.post('/spaces/:spaceId/expenses/:expenseId/restore', async (request, response) => {
    const expenseId = parseId(request.params.expenseId);
    response.json(await restoreExpense(context, request.membership, expenseId));
  });

  return router;
}
