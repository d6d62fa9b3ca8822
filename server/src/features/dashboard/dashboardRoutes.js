import { rentLedgerFilterSchema } from '@hanjip/domain/schemas/exportSchemas';
import { Router } from 'express';
import { parseInput } from '../../http/validation.js';
import { exportRentPayments } from '../rent/rentExports.js';
import { getDashboard, getYearTotals } from './dashboardService.js';

export function createDashboardRouter(context) {
  const router = Router();

  router.get('/dashboard', async (request, response) => {
    response.json(await getDashboard(context, request.profile.id));
  });

  router.get('/dashboard/years/:year', async (request, response) => {
    const { year } = parseInput(rentLedgerFilterSchema, request.params);
    response.json(await getYearTotals(context, request.profile.id, year));
  });

  router.get('/dashboard/years/:year/payments.csv', async (request, response) => {
    const { year } = parseInput(rentLedgerFilterSchema, request.params);
    const csv = await exportRentPayments(context, request.profile, year);
    response.attachment(`rent-payments-${year}.csv`).send(csv);
  });

  return router;
}
