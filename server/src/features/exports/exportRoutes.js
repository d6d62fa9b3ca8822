import { rentLedgerFilterSchema } from '@hanjip/domain/schemas/exportSchemas';
import { Router } from 'express';

import { sendCsv } from '../../csv/sendCsv.js';
import { requirePropertyManager } from '../../http/permissions.js';
import { createParallelRequestLimit } from '../../http/rateLimits.js';
import { parseInput } from '../../http/validation.js';
import { iterateExpenseRows } from './expenseExport.js';
import { iterateRentLedgerRows } from './rentExports.js';

export function createExportRouter(context) {
  const router = Router();
  const limitParallelExports = createParallelRequestLimit(context.limits.parallelExportsPerAccount);

  router.get(
    '/spaces/:spaceId/expenses.csv',
    limitParallelExports(async (request, response) => {
      const options = { space: request.membership.space, now: context.clock.now() };
      await sendCsv(context, response, {
        fileName: 'expenses.csv',
        iterateCsvRows: (snapshot) => iterateExpenseRows(snapshot, options),
      });
    }),
  );

  router.get(
    '/spaces/:spaceId/rent-ledger.csv',
    requirePropertyManager,
    limitParallelExports(async (request, response) => {
      const { year } = parseInput(rentLedgerFilterSchema, request.query);
      const { language } = request.profile;
      const options = { space: request.membership.space, year, language, now: context.clock.now() };
      await sendCsv(context, response, {
        fileName: `rent-ledger-${year}.csv`,
        iterateCsvRows: (snapshot) => iterateRentLedgerRows(snapshot, options),
      });
    }),
  );

  return router;
}
