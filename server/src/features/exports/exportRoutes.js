import { rentLedgerFilterSchema } from '@hanjip/domain/schemas/exportSchemas';
import { Router } from 'express';

import { requireManager, requireProperty } from '../../http/permissions.js';
import { parseInput } from '../../http/validation.js';
import { exportRentLedger } from '../rent/rentExports.js';
import { exportExpenses } from './exportService.js';

export function createExportRouter(context) {
  const router = Router();

  router.get('/spaces/:spaceId/expenses.csv', async (request, response) => {
    const csv = await exportExpenses(context, request.membership.space);
    response.attachment('expenses.csv').send(csv);
  });

  router.get(
    '/spaces/:spaceId/rent-ledger.csv',
    requireProperty,
    requireManager,
    async (request, response) => {
      const { year } = parseInput(rentLedgerFilterSchema, request.query);
      const { language } = request.profile;
      const csv = await exportRentLedger(context, request.membership.space, { year, language });
      response.attachment(`rent-ledger-${year}.csv`).send(csv);
    },
  );

  return router;
}
