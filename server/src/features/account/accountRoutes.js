import { Router } from 'express';
import { buildList } from '../../http/pagination.js';
import { deleteAccount } from './accountService.js';
import { planAccountDeletion } from './deletionPlan.js';

export function createAccountRouter(context) {
  const router = Router();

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
