import { idSchema, periodSchema } from '@hanjip/domain/schemas/commonSchemas';
import {
  correctChargeSchema,
  createChargeSchema,
  markPaidSchema,
} from '@hanjip/domain/schemas/rentSchemas';
import { Router } from 'express';
import { z } from 'zod';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { createCursorSchema } from '../../http/pagination.js';
import { requireProperty, requirePropertyManager } from '../../http/permissions.js';
import { parseId, parseInput } from '../../http/validation.js';
import {
  addCharge,
  correctCharge,
  getChargePage,
  getChargeWithReceipts,
  restoreCharge,
  voidCharge,
} from './chargeService.js';
import { markChargePaid, undoChargePayment } from './chargePayments.js';

const chargeFiltersSchema = z.object({
  period: periodSchema.optional(),
  memberId: idSchema.optional(),
  isUnpaid: z.stringbool().optional(),
  cursor: createCursorSchema(z.tuple([periodSchema, idSchema])),
});

export function createChargeRouter(context) {
  const router = Router();
  const chargesPath = '/spaces/:spaceId/rent-charges';
  const chargePath = `${chargesPath}/:chargeId`;

  /** Builds the handler of a route whose only input is the chargeId. */
  function createChargeHandler(runOperation) {
    return async (request, response) => {
      const chargeId = parseId(request.params.chargeId);
      response.json(await runOperation(context, request.membership, chargeId));
    };
  }

  router.get(chargesPath, requireProperty, async (request, response) => {
    const filters = parseInput(chargeFiltersSchema, request.query);
    response.json(await getChargePage(context, request.membership, filters));
  });

  router.post(chargesPath, requirePropertyManager, async (request, response) => {
    const input = parseWriteInput(createChargeSchema, request);
    sendCreateResult(response, await addCharge(context, request.membership, input));
  });

  router.patch(chargePath, requirePropertyManager, async (request, response) => {
    const chargeId = parseId(request.params.chargeId);
    const input = parseInput(correctChargeSchema, request.body);
    response.json(await correctCharge(context, request.membership, chargeId, input));
  });

  router.put(`${chargePath}/payment`, requirePropertyManager, async (request, response) => {
    const chargeId = parseId(request.params.chargeId);
    const input = parseInput(markPaidSchema, request.body ?? {});
    response.json(await markChargePaid(context, request.membership, chargeId, input));
  });

  router.get(chargePath, requireProperty, createChargeHandler(getChargeWithReceipts));
  router.delete(
    `${chargePath}/payment`,
    requirePropertyManager,
    createChargeHandler(undoChargePayment),
  );
  router.put(`${chargePath}/void`, requirePropertyManager, createChargeHandler(voidCharge));
  router.delete(`${chargePath}/void`, requirePropertyManager, createChargeHandler(restoreCharge));

  return router;
}
