import { rentLedgerFilterSchema } from '@hanjip/domain/schemas/exportSchemas';
import { Router } from 'express';
import { sendCsv } from '../../csv/sendCsv.js';
import { createParallelRequestLimit } from '../../http/rateLimits.js';
import { parseInput } from '../../http/validation.js';
import { iterateRentPaymentRows } from '../exports/rentExports.js';
import { getDashboard, getYearTotals } from './dashboardService.js';

export function createDashboardRouter(context) {
  const router = Router();
  const limitParallelExports = createParallelRequestLimit(context.limits.parallelExportsPerAccount);

  router.get('/dashboard', async (request, response) => {
    response.json(await getDashboard(context, request.profile.id));
  });

  router.get('/dashboard/years/:year', async (request, response) => {
    const { year } = parseInput(rentLedgerFilterSchema, request.params);
    response.json(await getYearTotals(context, request.profile.id, year));
  });

  router.get(
    '/dashboard/years/:year/payments.csv',
    limitParallelExports(async (request, response) => {
      const { year } = parseInput(rentLedgerFilterSchema, request.params);
      const options = { profile: request.profile, year, now: context.clock.now() };
      await sendCsv(context, response, {
        fileName: `rent-payments-${year}.csv`,
        iterateCsvRows: (snapshot) => iterateRentPaymentRows(snapshot, options),
      });
    }),
  );

  return router;
}
