import { Router } from 'express';
import { buildList } from '../../http/pagination.js';
import { deleteAccount, listDeletionBlockers } from './accountService.js';

export function createAccountRouter(context) {
  const router = Router();

  router.get('/profile/deletion-blockers', async (request, response) => {
    response.json(buildList(await listDeletionBlockers(context.pool, request.profile.id)));
  });

  router.delete('/profile', async (request, response) => {
    await deleteAccount(context, request.profile);
    response.status(204).end();
  });

  return router;
}
