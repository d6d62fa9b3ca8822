import { addPeriods } from '@hanjip/domain/dates';
import { calendarDateSchema } from '@hanjip/domain/schemas/commonSchemas';
import {
  createExpenseSchema,
  deleteExpenseSchema,
  expenseFilterSchema,
  updateExpenseSchema,
} from '@hanjip/domain/schemas/expenseSchemas';
import { Router } from 'express';
import { z } from 'zod';

import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { buildPage, createCursorSchema } from '../../http/pagination.js';
import { parseId, parseInput } from '../../http/validation.js';
import { listExpenses, summarizeExpenses } from './expenseQueries.js';
import {
  createExpense,
  deleteExpense,
  getExpense,
  listUsualSplitParticipants,
  restoreExpense,
  updateExpense,
} from './expenseService.js';

const PAGE_SIZE = 30;

const listQuerySchema = expenseFilterSchema.extend({
  cursor: createCursorSchema(z.tuple([calendarDateSchema, z.int()])),
});

function getDateRange(period) {
  return period ? { fromDate: `${period}-01`, beforeDate: `${addPeriods(period, 1)}-01` } : {};
}

export function createExpenseRouter(context) {
  const { pool } = context;
  const router = Router();

  router.get('/spaces/:spaceId/expenses', async (request, response) => {
    const { space, member } = request.membership;
    const { period, search, category, cursor } = parseInput(listQuerySchema, request.query);
    const filter = { spaceId: space.id, search, category, ...getDateRange(period) };
    const [expenses, summary] = await Promise.all([
      listExpenses(pool, filter, { cursor, limit: PAGE_SIZE + 1 }),
      summarizeExpenses(pool, filter, member.id),
    ]);
    const page = buildPage(expenses, PAGE_SIZE, (row) => [row.expenseDate, row.sequenceNumber]);
    response.json({ ...page, ...summary });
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
    const input = parseWriteInput(updateExpenseSchema, request);
    response.json(await updateExpense(context, request.membership, expenseId, input));
  });

  router.delete('/spaces/:spaceId/expenses/:expenseId', async (request, response) => {
    const expenseId = parseId(request.params.expenseId);
    // Some proxies drop the body of a DELETE, so the query string can carry the version too.
    const input = parseInput(deleteExpenseSchema, { ...request.query, ...request.body });
    await deleteExpense(context, request.membership, expenseId, input);
    response.status(204).end();
  });

  router.post('/spaces/:spaceId/expenses/:expenseId/restore', async (request, response) => {
    const expenseId = parseId(request.params.expenseId);
    response.json(await restoreExpense(context, request.membership, expenseId));
  });

  router.get('/spaces/:spaceId/usual-split', async (request, response) => {
    const participants = await listUsualSplitParticipants(pool, request.membership.space.id);
    response.json({ participants });
  });

  return router;
}
