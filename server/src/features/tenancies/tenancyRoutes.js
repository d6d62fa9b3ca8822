import { tenancySchema } from '@hanjip/domain/schemas/rentSchemas';
import { Router } from 'express';
import { buildList } from '../../http/pagination.js';
import { assertSelfOrManager, requireManager, requireProperty } from '../../http/permissions.js';
import { parseId, parseInput } from '../../http/validation.js';
import { listTenancies } from './tenancyQueries.js';
import { getTenancy, saveTenancy } from './tenancyService.js';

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

  router.put(tenancyPath, requireProperty, requireManager, async (request, response) => {
    const memberId = parseId(request.params.memberId);
    const input = parseInput(tenancySchema, request.body);
    response.json(await saveTenancy(context, request.membership, memberId, input));
  });

  return router;
}
