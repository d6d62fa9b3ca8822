import { createGuestSchema, transferManagementSchema } from '@hanjip/domain/schemas/memberSchemas';
import { Router } from 'express';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { buildList } from '../../http/pagination.js';
import { requireManager } from '../../http/permissions.js';
import { parseId, parseInput } from '../../http/validation.js';
import { previewRemoval, removeMember } from './departureService.js';
import { createGuest, listSpaceMembers, transferManagement } from './memberService.js';

export function createMemberRouter(context) {
  const router = Router();

  router.get('/spaces/:spaceId/members', async (request, response) => {
    response.json(buildList(await listSpaceMembers(context, request.membership.space)));
  });

  router.post('/spaces/:spaceId/guests', async (request, response) => {
    const input = parseWriteInput(createGuestSchema, request);
    sendCreateResult(response, await createGuest(context, request.membership, input));
  });

  router.get('/spaces/:spaceId/members/:memberId/departure-blockers', async (request, response) => {
    const memberId = parseId(request.params.memberId);
    response.json(buildList(await previewRemoval(context, request.membership, memberId)));
  });

  router.delete('/spaces/:spaceId/members/:memberId', async (request, response) => {
    await removeMember(context, request.membership, parseId(request.params.memberId));
    response.status(204).end();
  });

  router.put('/spaces/:spaceId/manager', requireManager, async (request, response) => {
    const input = parseInput(transferManagementSchema, request.body);
    response.json(await transferManagement(context, request.membership, input));
  });

  return router;
}
