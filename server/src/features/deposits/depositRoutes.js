import {
  createDepositEntrySchema,
  depositEntrySchema,
} from '@hanjip/domain/schemas/depositSchemas';
import { Router } from 'express';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { buildList } from '../../http/pagination.js';
import { requireProperty, requirePropertyManager } from '../../http/permissions.js';
import { parseId, parseInput } from '../../http/validation.js';
import {
  createDepositEntry,
  deleteDepositEntry,
  getDeposit,
  listVisibleDeposits,
  updateDepositEntry,
} from './depositService.js';

const DEPOSIT_PATH = '/spaces/:spaceId/members/:memberId/deposit';
const ENTRIES_PATH = `${DEPOSIT_PATH}/entries`;
const ENTRY_PATH = `${ENTRIES_PATH}/:entryId`;

export function createDepositRouter(context) {
  const router = Router();

  router.get('/spaces/:spaceId/deposits', requireProperty, async (request, response) => {
    response.json(buildList(await listVisibleDeposits(context, request.membership)));
  });

  router.get(DEPOSIT_PATH, requireProperty, async (request, response) => {
    const memberId = parseId(request.params.memberId);
    response.json(await getDeposit(context, request.membership, memberId));
  });

  router.post(ENTRIES_PATH, requirePropertyManager, async (request, response) => {
    const result = await createDepositEntry(context, request.membership, {
      memberId: parseId(request.params.memberId),
      entry: parseWriteInput(createDepositEntrySchema, request),
    });
    sendCreateResult(response, result);
  });

  router.put(ENTRY_PATH, requirePropertyManager, async (request, response) => {
    const entry = await updateDepositEntry(context, request.membership, {
      memberId: parseId(request.params.memberId),
      entryId: parseId(request.params.entryId),
      entry: parseInput(depositEntrySchema, request.body),
    });
    response.json(entry);
  });

  router.delete(ENTRY_PATH, requirePropertyManager, async (request, response) => {
    await deleteDepositEntry(context, request.membership, {
      memberId: parseId(request.params.memberId),
      entryId: parseId(request.params.entryId),
    });
    response.status(204).end();
  });

  return router;
}
