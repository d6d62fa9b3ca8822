import { Router } from 'express';

import { buildList } from '../../http/pagination.js';
import { listBalances } from './balanceQueries.js';

export function createBalanceRouter({ pool }) {
  const router = Router();

  router.get('/spaces/:spaceId/balances', async (request, response) => {
    response.json(buildList(await listBalances(pool, request.membership.space.id)));
  });

  return router;
}
