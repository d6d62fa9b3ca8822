import { emailChangeSchema, requestCodeSchema } from '@hanjip/domain/schemas/authSchemas';
import { Router } from 'express';
import { buildList } from '../../http/pagination.js';
import { parseInput } from '../../http/validation.js';
import { deleteAccount } from './accountService.js';
import { planAccountDeletion } from './deletionPlan.js';
import { changeEmail, sendEmailChangeCode } from './emailChangeService.js';

export function createAccountRouter(context) {
  const router = Router();

  router.post('/profile/email-codes', async (request, response) => {
    const input = parseInput(requestCodeSchema, request.body);
    await sendEmailChangeCode(context, request.profile, { ...input, ipAddress: request.ip });
    response.status(202).end();
  });

  router.put('/profile/email', async (request, response) => {
    const input = parseInput(emailChangeSchema, request.body);
    response.json(await changeEmail(context, request.profile, { ...input, ipAddress: request.ip }));
  });

  router.get('/profile/deletion-blockers', async (request, response) => {
    const { blockers, retainedTenancies, deletedSpaces } = await planAccountDeletion(context.pool, {
      profileId: request.profile.id,
      now: context.clock.now(),
    });
    response.json({ ...buildList(blockers), retainedTenancies, deletedSpaces });
  });

  router.delete('/profile', async (request, response) => {
    await deleteAccount(context, request.profile);
    response.status(204).end();
  });

  return router;
}
