import { randomUUID } from 'node:crypto';

export function buildProfile(overrides) {
  return {
    id: randomUUID(),
    email: 'sita@hanjip.test',
    displayName: 'Sita',
    language: 'en',
    pushEnabled: { payments: true, bills: true, announcements: true, chat: true },
    ...overrides,
  };
}

export function buildMember(overrides) {
  return {
    id: randomUUID(),
    name: 'Sita',
    role: 'tenant',
    isManager: false,
    hasAccount: overrides?.role !== 'guest',
    joinedAt: '2026-10-01T00:00:00.000Z',
    leftAt: null,
    mergedMemberIds: [],
    moveInDate: null,
    moveOutDate: null,
    isAwaitingMoveIn: false,
    hasMovedOut: false,
    ...overrides,
  };
}

/** @param member The signed-in account's member in this space. */
export function buildSpace({ member = buildMember(), ...overrides } = {}) {
  const isFriendGroup = overrides.kind === 'friend_group';
  return {
    id: randomUUID(),
    kind: 'property',
    name: 'Mapo House',
    currency: 'KRW',
    rentDay: 25,
    reminderLeadDays: 3,
    timeZone: 'Asia/Seoul',
    bankDetails: null,
    icon: isFriendGroup ? 'people' : 'home',
    color: isFriendGroup ? 'purple' : 'green',
    inviteCode: null,
    inviteExpiresAt: null,
    needsRentAccountConfirmation: false,
    isCurrencyLocked: false,
    memberCount: 1,
    member: { id: member.id, role: member.role, isManager: member.isManager },
    ...overrides,
  };
}

export function buildList(items) {
  return { items, nextCursor: null };
}

export function buildMemberList(spaceId, members) {
  return buildList(
    members.map((member, index) => ({ spaceId, memberOrder: index + 1, ...member })),
  );
}

export function buildExpensePage(items, overrides) {
  const totalMinor = items.reduce((sum, expense) => sum + expense.amountMinor, 0);
  return {
    items,
    nextCursor: null,
    totalMinor,
    ownShareMinor: 0,
    expenseCount: items.length,
    categoryTotals: [],
    ...overrides,
  };
}

export function buildPlan(...transfers) {
  return {
    id: randomUUID(),
    isMinimal: true,
    transfers: transfers.map((transfer, index) => ({
      receiverBankDetails: null,
      ...transfer,
      index,
    })),
    settledTransfers: [],
  };
}

/** Returns the routes that every screen inside a space reads. `members` is in member order. */
export function createSpaceRoutes({ space, members }) {
  return {
    'GET /spaces': buildList([space]),
    'GET /spaces/:spaceId': space,
    'GET /spaces/:spaceId/members': buildMemberList(space.id, members),
  };
}
