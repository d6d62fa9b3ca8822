import { decideReceiptSchema, uploadReceiptSchema } from '@hanjip/domain/schemas/rentSchemas';
import { Router } from 'express';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { requireProperty, requirePropertyManager } from '../../http/permissions.js';
import { parseId, parseInput } from '../../http/validation.js';
import { sendPhoto } from '../photos/photoStorage.js';
import { acceptPhotos } from '../photos/photoUploads.js';
import { decideReceipt, getReceiptFilePath, uploadReceipt } from './receiptService.js';

export function createReceiptRouter(context) {
  const router = Router();

  router.post(
    '/spaces/:spaceId/rent-charges/:chargeId/receipts',
    requireProperty,
    acceptPhotos(
      context,
      { fieldName: 'file', minCount: 0, maxCount: 1 },
      async (request, response) => {
        const chargeId = parseId(request.params.chargeId);
        const input = parseWriteInput(uploadReceiptSchema, request);
        const upload = { chargeId, input, files: request.files };
        sendCreateResult(response, await uploadReceipt(context, request.membership, upload));
      },
    ),
  );

  router.get(
    '/spaces/:spaceId/receipts/:receiptId/file',
    requireProperty,
    async (request, response) => {
      const receiptId = parseId(request.params.receiptId);
      const filePath = await getReceiptFilePath(context, request.membership, receiptId);
      await sendPhoto(context, response, filePath);
    },
  );

  router.post(
    '/spaces/:spaceId/receipts/:receiptId/decision',
    requirePropertyManager,
    async (request, response) => {
      const receiptId = parseId(request.params.receiptId);
      const input = parseInput(decideReceiptSchema, request.body);
      response.json(await decideReceipt(context, request.membership, receiptId, input));
    },
  );

  return router;
}
