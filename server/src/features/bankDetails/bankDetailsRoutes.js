import { bankDetailsSchema } from '@hanjip/domain/schemas/commonSchemas';
import { Router } from 'express';

import { buildList } from '../../http/pagination.js';
import { parseInput } from '../../http/validation.js';
import { findBankDetails, listProfileBankDetails } from './bankDetailsQueries.js';
import { setOwnBankDetails } from './bankDetailsService.js';

export function createBankDetailsRouter(context) {
  const router = Router();

  router.get('/own-bank-details', async (request, response) => {
    response.json(buildList(await listProfileBankDetails(context.pool, request.profile.id)));
  });

  router.get('/spaces/:spaceId/own-bank-details', async (request, response) => {
    const bankDetails = await findBankDetails(context.pool, request.membership.member.id);
    response.json({ bankDetails });
  });

  router.put('/spaces/:spaceId/own-bank-details', async (request, response) => {
    const bankDetails = parseInput(bankDetailsSchema, request.body);
    await setOwnBankDetails(context, request.membership, bankDetails);
    response.json({ bankDetails });
  });

  router.delete('/spaces/:spaceId/own-bank-details', async (request, response) => {
    await setOwnBankDetails(context, request.membership, null);
    response.status(204).end();
  });

  return router;
}
