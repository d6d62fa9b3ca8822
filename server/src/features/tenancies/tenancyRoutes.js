import { dayOfMonthSchema } from '@hanjip/domain/schemas/commonSchemas';
import { tenancySchema } from '@hanjip/domain/schemas/rentSchemas';
import { Router } from 'express';
import { z } from 'zod';
import { parseWriteInput } from '../../http/idempotency.js';
import { buildList } from '../../http/pagination.js';
import {
  assertSelfOrManager,
  requireProperty,
  requirePropertyManager,
} from '../../http/permissions.js';
import { parseId, parseInput } from '../../http/validation.js';
import { getTenancy } from '../rent/rentAccountStore.js';
import { listTenancies } from './tenancyQueries.js';
import { previewRentDayChange, saveTenancy } from './tenancyService.js';

const rentDayFilterSchema = z.object({
  rentDay: z.string().transform(Number).pipe(dayOfMonthSchema),
});

export function createTenancyRouter(context) {
  const router = Router();
  const tenancyPath = '/spaces/:spaceId/members/:memberId/tenancy';

  router.get('/spaces/:spaceId/tenancies', requireProperty, async (request, response) => {
    const { space, member } = request.membership;
    const memberId = member.isManager ? null : member.id;
    response.json(buildList(await listTenancies(context.pool, { spaceId: space.id, memberId })));
  });

  router.get(tenancyPath, requireProperty, async (request, response) => {
    const { space, member } = request.membership;
    const memberId = parseId(request.params.memberId);
    assertSelfOrManager(member, memberId);
    response.json(await getTenancy(context.pool, { spaceId: space.id, memberId }));
  });

  router.put(tenancyPath, requirePropertyManager, async (request, response) => {
    const memberId = parseId(request.params.memberId);
    const input = parseWriteInput(tenancySchema, request);
    response.json(await saveTenancy(context, request.membership, memberId, input));
  });

  router.get(
    '/spaces/:spaceId/rent-day-preview',
    requirePropertyManager,
    async (request, response) => {
      const { rentDay } = parseInput(rentDayFilterSchema, request.query);
      response.json(
        buildList(await previewRentDayChange(context, request.membership.space, rentDay)),
      );
    },
  );

  return router;
}
