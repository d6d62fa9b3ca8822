import { Router } from 'express';
import { z } from 'zod';

import { createCursorSchema } from '../../http/pagination.js';
import { parseId, parseInput } from '../../http/validation.js';
import { getStatementPage } from './statementService.js';

const statementQuerySchema = z.object({
  isEarlier: z.stringbool().default(false),
  cursor: createCursorSchema(z.tuple([z.int()])),
});

export function createStatementRouter(context) {
  const router = Router();

  router.get('/spaces/:spaceId/members/:memberId/statement', async (request, response) => {
    const memberId = parseId(request.params.memberId, 'member_not_found');
    const query = parseInput(statementQuerySchema, request.query);
    response.json(await getStatementPage(context, request.membership.space, memberId, query));
  });

  return router;
}
