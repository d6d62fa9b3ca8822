import { bankDetailsSchema } from '@hanjip/domain/schemas/commonSchemas';
import { Router } from 'express';

import { parseInput } from '../../http/validation.js';
import { findBankDetails } from './bankDetailsQueries.js';
import { setOwnBankDetails } from './bankDetailsService.js';

export function createBankDetailsRouter(context) {
  const router = Router();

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
