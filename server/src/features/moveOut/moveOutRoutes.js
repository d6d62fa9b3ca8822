import { Router } from 'express';
import { requireProperty } from '../../http/permissions.js';
import { parseId } from '../../http/validation.js';
import { getMoveOutStatement } from './moveOutService.js';

export function createMoveOutRouter(context) {
  const router = Router();

  router.get(
    '/spaces/:spaceId/members/:memberId/move-out',
    requireProperty,
    async (request, response) => {
      const memberId = parseId(request.params.memberId);
      response.json(await getMoveOutStatement(context, request.membership, memberId));
    },
  );

  return router;
}
