import { createPersonalInviteSchema, inviteCodeSchema } from '@hanjip/domain/schemas/inviteSchemas';
import { Router } from 'express';
import { parseWriteInput, sendCreateResult } from '../../http/idempotency.js';
import { buildList } from '../../http/pagination.js';
import { parseId, parseInput } from '../../http/validation.js';
import {
  createPersonalInvite,
  listPersonalInvites,
  regenerateGeneralInvite,
  revokePersonalInvite,
} from './inviteService.js';
import { acceptInvite, previewInvite } from './joinService.js';

function getCaller(request) {
  return { profileId: request.profile.id, ipAddress: request.ip };
}

export function createInviteRouter(context) {
  const router = Router();

  router.post('/invites/preview', async (request, response) => {
    const { inviteCode } = parseInput(inviteCodeSchema, request.body);
    response.json(await previewInvite(context, getCaller(request), inviteCode));
  });

  router.post('/invites/accept', async (request, response) => {
    const { inviteCode } = parseInput(inviteCodeSchema, request.body);
    sendCreateResult(response, await acceptInvite(context, getCaller(request), inviteCode));
  });

  router.post('/spaces/:spaceId/invite-code', async (request, response) => {
    response.json(await regenerateGeneralInvite(context, request.membership));
  });

  router.get('/spaces/:spaceId/invites', async (request, response) => {
    response.json(buildList(await listPersonalInvites(context, request.membership)));
  });

  router.post('/spaces/:spaceId/invites', async (request, response) => {
    const input = parseWriteInput(createPersonalInviteSchema, request);
    sendCreateResult(response, await createPersonalInvite(context, request.membership, input));
  });

  router.delete('/spaces/:spaceId/invites/:inviteId', async (request, response) => {
    await revokePersonalInvite(context, request.membership, parseId(request.params.inviteId));
    response.status(204).end();
  });

  return router;
}
