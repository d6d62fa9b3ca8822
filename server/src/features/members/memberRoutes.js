import {
  createGuestSchema,
  createTenantSchema,
  mergeMembersSchema,
  mergePreviewSchema,
  transferManagementSchema,
  updateMemberSchema,
} from '@hanjip/domain/schemas/memberSchemas';
import { Router } from 'express';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { buildList } from '../../http/pagination.js';
import { requireManager, requirePropertyManager } from '../../http/permissions.js';
import { parseId, parseInput } from '../../http/validation.js';
import { previewRemoval, removeMember } from './departureService.js';
import { transferManagement } from './managementService.js';
import { createGuest, createTenant, listMembersWithResidence } from './memberService.js';
import { updateMember } from './memberUpdateService.js';
import { mergeMembers, previewMerge } from './mergeService.js';

export function createMemberRouter(context) {
  const router = Router();
  const memberPath = '/spaces/:spaceId/members/:memberId';

  router.get('/spaces/:spaceId/members', async (request, response) => {
    const members = await listMembersWithResidence(context.pool, context, [
      request.membership.space.id,
    ]);
    response.json(buildList(members));
  });

  router.post('/spaces/:spaceId/guests', async (request, response) => {
    const input = parseWriteInput(createGuestSchema, request);
    sendCreateResult(response, await createGuest(context, request.membership, input));
  });

  router.post('/spaces/:spaceId/tenants', requirePropertyManager, async (request, response) => {
    const input = parseWriteInput(createTenantSchema, request);
    sendCreateResult(response, await createTenant(context, request.membership, input));
  });

  router.patch(memberPath, async (request, response) => {
    const memberId = parseId(request.params.memberId);
    const changes = parseInput(updateMemberSchema, request.body);
    response.json(await updateMember(context, request.membership, memberId, changes));
  });

  router.get(`${memberPath}/merge`, requireManager, async (request, response) => {
    const memberId = parseId(request.params.memberId);
    const input = parseInput(mergePreviewSchema, request.query);
    response.json(await previewMerge(context, request.membership, memberId, input));
  });

  router.post(`${memberPath}/merge`, requireManager, async (request, response) => {
    const memberId = parseId(request.params.memberId);
    const input = parseInput(mergeMembersSchema, request.body);
    response.json(await mergeMembers(context, request.membership, memberId, input));
  });

  router.get(`${memberPath}/departure-blockers`, async (request, response) => {
    const memberId = parseId(request.params.memberId);
    const { blockers, unbilledBills } = await previewRemoval(context, request.membership, memberId);
    response.json({ ...buildList(blockers), unbilledBills });
  });

  router.delete(memberPath, async (request, response) => {
    await removeMember(context, request.membership, parseId(request.params.memberId));
    response.status(204).end();
  });

  router.put('/spaces/:spaceId/manager', requireManager, async (request, response) => {
    const input = parseInput(transferManagementSchema, request.body);
    response.json(await transferManagement(context, request.membership, input));
  });

  return router;
}
