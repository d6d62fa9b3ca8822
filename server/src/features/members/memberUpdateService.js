import { canRenameMember, listAssignableRoles } from '@hanjip/domain/memberPermissions';
import { hasAccount } from '@hanjip/domain/members';
import { ApiError } from '../../http/ApiError.js';
import { assertProperty, withSpaceLock } from '../../http/permissions.js';
import { publishEvent } from '../../realtime/events.js';
import { listTenancyBlockers } from '../moveOut/moveOutService.js';
import { archiveTenancy } from '../tenancies/tenancyQueries.js';
import { endTenancy, startTenancy } from '../tenancies/tenancyService.js';
import { assignLandlordsAsManagers } from './managementService.js';
import { findMember, updateMemberName, updateMemberRole } from './memberQueries.js';

function renameMember(transaction, { member }, { targetMember, name }) {
  if (hasAccount(targetMember)) throw new ApiError('member_has_account');
  if (!canRenameMember(member, targetMember)) throw new ApiError('forbidden');
  return updateMemberName(transaction, targetMember.id, name);
}

async function removeTenancy(transaction, { spaceId, memberId, now }) {
  const blockers = await listTenancyBlockers(transaction, { spaceId, memberId, now });
  if (blockers.length > 0) throw new ApiError('role_change_blocked', { blockers });
  await endTenancy(transaction, { spaceId, memberId, now });
  await archiveTenancy(transaction, memberId);
}

async function correctRole(transaction, context, { space, member }, { targetMember, role }) {
  if (!member.isManager) throw new ApiError('forbidden');
  assertProperty(space);
  if (role === targetMember.role) return;
  if (!listAssignableRoles(space, targetMember).includes(role)) {
    throw new ApiError('role_not_assignable');
  }

  const tenant = { spaceId: space.id, memberId: targetMember.id, now: context.clock.now() };
  if (targetMember.role === 'tenant') await removeTenancy(transaction, tenant);
  await updateMemberRole(transaction, targetMember.id, role);
  if (role === 'tenant') await startTenancy(transaction, tenant);
  if (role === 'landlord' || targetMember.isManager) {
    await assignLandlordsAsManagers(transaction, context, {
      spaceId: space.id,
      actorMemberId: member.id,
    });
  }
}

/** An omitted `name` or `role` keeps its value. */
export function updateMember(context, membership, memberId, { name, role }) {
  return withSpaceLock(context.pool, membership, async (transaction, lockedMembership) => {
    const spaceId = lockedMembership.space.id;
    const targetMember = await findMember(transaction, spaceId, memberId);
    if (!targetMember || targetMember.leftAt) throw new ApiError('member_not_found');
    if (name) await renameMember(transaction, lockedMembership, { targetMember, name });
    if (role) await correctRole(transaction, context, lockedMembership, { targetMember, role });
    await publishEvent(transaction, { type: 'member.changed', spaceId });
    return findMember(transaction, spaceId, memberId);
  });
}
