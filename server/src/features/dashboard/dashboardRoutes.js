import { Router } from 'express';
import { buildList } from '../../http/pagination.js';
import { listPropertySummaries } from './dashboardQueries.js';

export function createDashboardRouter({ pool, clock }) {
  const router = Router();

  router.get('/dashboard', async (request, response) => {
    const summaries = await listPropertySummaries(pool, {
      profileId: request.profile.id,
      now: clock.now(),
    });
    response.json(buildList(summaries));
  });

  return router;
}
