import { periodSchema } from '@hanjip/domain/schemas/commonSchemas';
import { Router } from 'express';
import { z } from 'zod';

import { parseInput } from '../../http/validation.js';
import { getInsights } from './insightService.js';

const insightQuerySchema = z.object({
  period: periodSchema.optional(),
  isOwn: z.stringbool().default(false),
});

export function createInsightRouter(context) {
  const router = Router();

  router.get('/spaces/:spaceId/insights', async (request, response) => {
    const query = parseInput(insightQuerySchema, request.query);
    response.json(await getInsights(context, request.membership, query));
  });

  return router;
}
