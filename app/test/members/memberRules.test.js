import { buildExpense } from '@hanjip/domain/expenses';
import { buildDisplayNames } from '@hanjip/domain/memberNames';

import { listRoleChangeEffects } from '../../src/components/members/RoleChangeSheet';
import { getNotificationType } from '../../src/components/notifications/notificationTypes';
import { i18n } from '../../src/config/i18n';
import { resolveMergedMembers } from '../../src/utils/mergedMembers';
import { buildMember } from '../support/builders';
import { guest, landlord, minjun, sita } from '../support/members';

describe('display names', () => {
  const LEFT_AT = '2027-01-05T12:00:00.000Z';

  test.each([
    ['different names', [{ name: 'Kim' }, { name: 'Lee', role: 'guest' }], ['Kim', 'Lee']],
    ['two accounts', [{ name: 'Kim' }, { name: 'kim' }], ['Kim (1)', 'kim (2)']],
    ['a guest', [{ name: 'Kim', role: 'guest' }, { name: 'Kim' }], ['Kim (no account)', 'Kim']],
    ['a former member', [{ name: 'Kim', leftAt: LEFT_AT }, { name: 'Kim' }], ['Kim (left)', 'Kim']],
  ])('distinguish %s', (_description, memberFields, expectedNames) => {
    const members = memberFields.map(buildMember);

    const namesById = buildDisplayNames(members, i18n.t);

    expect(members.map(({ id }) => namesById.get(id))).toEqual(expectedNames);
  });
});

describe('the effects of a role change', () => {
  const organiser = { ...minjun, isManager: true };
  const secondLandlord = buildMember({ role: 'landlord', isManager: true });

  test.each([
    ['passesManagement', [organiser, sita], sita, 'landlord'],
    ['sharesManagement', [landlord, sita], sita, 'landlord'],
    ['keepsManagement', [landlord, sita], landlord, 'tenant'],
    ['endsManagement', [landlord, secondLandlord], secondLandlord, 'tenant'],
  ])('include %s', (expectedEffect, members, member, role) => {
    expect(listRoleChangeEffects(members, member, role)).toContain(expectedEffect);
  });
});

describe('an outbox entry that names a merged member', () => {
  const merges = [{ sourceMemberId: guest.id, targetMemberId: sita.id }];

  function buildEntry(resourceType, request) {
    return { resourceType, stored: null, operation: { type: 'save', request } };
  }

  test('adds up the two shares of an expense', () => {
    const entry = buildEntry('expense', {
      amountMinor: 9000,
      payerMemberId: guest.id,
      splitMode: 'equal',
      participants: [sita, minjun, guest].map(({ id }) => ({ memberId: id })),
    });

    const { request } = resolveMergedMembers(entry, merges).operation;

    expect(buildExpense(request)).toMatchObject({
      payerMemberId: sita.id,
      shares: [
        { memberId: sita.id, shareMinor: 6000 },
        { memberId: minjun.id, shareMinor: 3000 },
      ],
    });
  });

  test("moves a settlement to the merge's target", () => {
    const entry = buildEntry('settlement', { fromMemberId: guest.id, toMemberId: minjun.id });

    const { request } = resolveMergedMembers(entry, merges).operation;

    expect(request).toEqual({ fromMemberId: sita.id, toMemberId: minjun.id });
  });
});

describe('the route of a notification', () => {
  const spaceId = 'space-id';

  test.each([
    ['member_joined', {}, ['Members', { spaceId }]],
    [
      'member_joined',
      { memberId: sita.id, canMerge: true, claimedMemberId: guest.id },
      ['MergeMembers', { spaceId, targetMemberId: sita.id, sourceMemberId: guest.id }],
    ],
    ['manager_assigned', { needsRentAccountConfirmation: true }, ['SpaceSettings', { spaceId }]],
    ['member_removed', {}, null],
  ])('%s with %j', (type, params, expectedRoute) => {
    expect(getNotificationType(type).getRoute({ spaceId, params })).toEqual(expectedRoute);
  });
});
