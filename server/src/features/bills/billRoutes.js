import {
  billPeriodSchema,
  createBillSchema,
  partialBillEditSchema,
  stopBillSchema,
} from '@hanjip/domain/schemas/billSchemas';
import { createExpenseSchema } from '@hanjip/domain/schemas/expenseSchemas';
import { Router } from 'express';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { buildList } from '../../http/pagination.js';
import { parseId, parseInput } from '../../http/validation.js';
import {
  createBill,
  recordBillExpense,
  skipBillPeriod,
  stopBill,
  updateBill,
} from './billService.js';
import { listBills } from './billViews.js';

const PATH = '/spaces/:spaceId/bills';

function parseOccurrenceKey(params) {
  return { billId: parseId(params.billId), period: parseInput(billPeriodSchema, params).period };
}

export function createBillRouter(context) {
  const router = Router();

  router.get(PATH, async (request, response) => {
    response.json(buildList(await listBills(context.pool, request.membership.space.id)));
  });

  router.post(PATH, async (request, response) => {
    const input = parseWriteInput(createBillSchema, request);
    sendCreateResult(response, await createBill(context, request.membership, input));
  });

  router.put(`${PATH}/:billId`, async (request, response) => {
    const billId = parseId(request.params.billId);
    const input = parseWriteInput(partialBillEditSchema, request);
    response.json(await updateBill(context, request.membership, billId, input));
  });

  router.delete(`${PATH}/:billId`, async (request, response) => {
    const billId = parseId(request.params.billId);
    await stopBill(context, request.membership, billId, parseInput(stopBillSchema, request.query));
    response.status(204).end();
  });

  router.post(`${PATH}/:billId/periods/:period/expense`, async (request, response) => {
    const key = parseOccurrenceKey(request.params);
    const input = parseWriteInput(createExpenseSchema, request);
    sendCreateResult(response, await recordBillExpense(context, request.membership, key, input));
  });

  router.delete(`${PATH}/:billId/periods/:period`, async (request, response) => {
    await skipBillPeriod(context, request.membership, parseOccurrenceKey(request.params));
    response.status(204).end();
  });

  return router;
}
