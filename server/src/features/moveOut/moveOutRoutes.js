import { settleMoveOutSchema } from '@hanjip/domain/schemas/rentSchemas';
import { Router } from 'express';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { requireProperty, requirePropertyManager } from '../../http/permissions.js';
import { parseId } from '../../http/validation.js';
import { getMoveOutStatement, settleMoveOut } from './moveOutService.js';

const MOVE_OUT_PATH = '/spaces/:spaceId/members/:memberId/move-out';

export function createMoveOutRouter(context) {
  const router = Router();

  router.get(MOVE_OUT_PATH, requireProperty, async (request, response) => {
    const memberId = parseId(request.params.memberId);
    response.json(await getMoveOutStatement(context, request.membership, memberId));
  });

  router.post(MOVE_OUT_PATH, requirePropertyManager, async (request, response) => {
    const memberId = parseId(request.params.memberId);
    const input = parseWriteInput(settleMoveOutSchema, request);
    sendCreateResult(response, await settleMoveOut(context, request.membership, memberId, input));
  });

  return router;
}
