import { idSchema, periodSchema } from '@hanjip/domain/schemas/commonSchemas';
import {
  createRentPaymentSchema,
  createRentRefundSchema,
  rentPaymentSchema,
} from '@hanjip/domain/schemas/rentSchemas';
import { Router } from 'express';
import { z } from 'zod';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { buildList } from '../../http/pagination.js';
import { requireProperty, requirePropertyManager } from '../../http/permissions.js';
import { parseId, parseInput } from '../../http/validation.js';
import { sendPhoto } from '../photos/photoStorage.js';
import { correctPayment, createPayment, createRefund, undoPayment } from './paymentService.js';
import { listPastHomes } from './rentAccountQueries.js';
import { getPastAccount, getPastReceiptPath, getRentAccount } from './rentAccountService.js';
import { getRentGrid } from './rentGrid.js';

const MEMBER_PATH = '/spaces/:spaceId/members/:memberId';
const PAYMENT_PATH = `${MEMBER_PATH}/rent-payments/:paymentId`;

const accountFilterSchema = z.object({ tenancyId: idSchema.optional() });
const gridFilterSchema = z.object({ period: periodSchema });

function parsePaymentKey({ params }) {
  return { memberId: parseId(params.memberId), paymentId: parseId(params.paymentId) };
}

export function createRentAccountRouter(context) {
  const router = Router();

  router.get(`${MEMBER_PATH}/rent-account`, requireProperty, async (request, response) => {
    const memberId = parseId(request.params.memberId);
    const { tenancyId } = parseInput(accountFilterSchema, request.query);
    response.json(await getRentAccount(context, request.membership, { memberId, tenancyId }));
  });

  router.post(`${MEMBER_PATH}/rent-payments`, requirePropertyManager, async (request, response) => {
    const memberId = parseId(request.params.memberId);
    const input = parseWriteInput(createRentPaymentSchema, request);
    sendCreateResult(response, await createPayment(context, request.membership, memberId, input));
  });

  router.post(`${MEMBER_PATH}/rent-refunds`, requirePropertyManager, async (request, response) => {
    const memberId = parseId(request.params.memberId);
    const input = parseWriteInput(createRentRefundSchema, request);
    sendCreateResult(response, await createRefund(context, request.membership, memberId, input));
  });

  router.put(PAYMENT_PATH, requirePropertyManager, async (request, response) => {
    const paymentKey = parsePaymentKey(request);
    const input = parseInput(rentPaymentSchema, request.body);
    response.json(await correctPayment(context, request.membership, { ...paymentKey, input }));
  });

  router.delete(PAYMENT_PATH, requirePropertyManager, async (request, response) => {
    await undoPayment(context, request.membership, parsePaymentKey(request));
    response.status(204).end();
  });

  router.get('/spaces/:spaceId/rent-grid', requirePropertyManager, async (request, response) => {
    const { period } = parseInput(gridFilterSchema, request.query);
    response.json(await getRentGrid(context, request.membership.space, period));
  });

  router.get('/past-homes', async (request, response) => {
    response.json(buildList(await listPastHomes(context.pool, request.profile.id)));
  });

  router.get('/past-homes/:tenancyId', async (request, response) => {
    const tenancyId = parseId(request.params.tenancyId);
    response.json(await getPastAccount(context, request.profile.id, tenancyId));
  });

  router.get('/past-homes/:tenancyId/receipts/:receiptId/file', async (request, response) => {
    const filePath = await getPastReceiptPath(context, request.profile.id, {
      tenancyId: parseId(request.params.tenancyId),
      receiptId: parseId(request.params.receiptId),
    });
    await sendPhoto(context, response, filePath);
  });

  return router;
}
