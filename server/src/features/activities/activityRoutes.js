import { Router } from 'express';
import { z } from 'zod';

import { buildPage, createCursorSchema } from '../../http/pagination.js';
import { parseInput } from '../../http/validation.js';
import { listActivities } from './activityQueries.js';

const PAGE_SIZE = 30;

const listQuerySchema = z.object({ cursor: createCursorSchema(z.tuple([z.int()])) });

export function createActivityRouter({ pool }) {
  const router = Router();

  router.get('/spaces/:spaceId/activity', async (request, response) => {
    const { cursor } = parseInput(listQuerySchema, request.query);
    const activities = await listActivities(pool, {
      spaceId: request.membership.space.id,
      beforeId: cursor?.[0],
      limit: PAGE_SIZE + 1,
    });
    response.json(buildPage(activities, PAGE_SIZE, ({ id }) => [id]));
  });

  return router;
}
