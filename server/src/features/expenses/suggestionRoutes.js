import { defaultSplitSchema } from '@hanjip/domain/schemas/expenseSchemas';
import { Router } from 'express';

import { parseInput } from '../../http/validation.js';
import { getDefaultSplit, removeDefaultSplit, saveDefaultSplit } from './defaultSplitService.js';
import { getExpenseSuggestions, listUsualSplitParticipants } from './suggestionService.js';

export function createSuggestionRouter(context) {
  const router = Router();

  router.get('/spaces/:spaceId/expense-suggestions', async (request, response) => {
    response.json(await getExpenseSuggestions(context, request.membership.space));
  });

  router.get('/spaces/:spaceId/usual-split', async (request, response) => {
    const participants = await listUsualSplitParticipants(context, request.membership.space.id);
    response.json({ participants });
  });

  router.get('/spaces/:spaceId/default-split', async (request, response) => {
    response.json({ defaultSplit: await getDefaultSplit(context, request.membership.space) });
  });

  router.put('/spaces/:spaceId/default-split', async (request, response) => {
    const input = parseInput(defaultSplitSchema, request.body);
    response.json({ defaultSplit: await saveDefaultSplit(context, request.membership, input) });
  });

  router.delete('/spaces/:spaceId/default-split', async (request, response) => {
    await removeDefaultSplit(context, request.membership);
    response.status(204).end();
  });

  return router;
}
