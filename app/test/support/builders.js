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
    joinedAt: '2026-10-01T00:00:00.000Z',
    leftAt: null,
    ...overrides,
  };
}

/** @param member The signed-in account's member in this space. */
export function buildSpace({ member = buildMember(), ...overrides } = {}) {
  return {
    id: randomUUID(),
    kind: 'property',
    name: 'Mapo House',
    currency: 'KRW',
    rentDay: 25,
    reminderLeadDays: 3,
    timeZone: 'Asia/Seoul',
    bankDetails: null,
    inviteCode: null,
    inviteExpiresAt: null,
    memberCount: 1,
    member: { id: member.id, role: member.role, isManager: member.isManager },
    ...overrides,
  };
}

export function buildList(items) {
  return { items, nextCursor: null };
}

/** Returns the routes that every screen inside a space reads. `members` is in member order. */
export function createSpaceRoutes({ space, members }) {
  const spaceMembers = members.map((member, index) => ({
    spaceId: space.id,
    memberOrder: index + 1,
    ...member,
  }));
  return {
    'GET /spaces': buildList([space]),
    'GET /spaces/:spaceId': space,
    'GET /spaces/:spaceId/members': buildList(spaceMembers),
    'POST /spaces/:spaceId/settlement-plan': {
      id: randomUUID(),
      isMinimal: true,
      transfers: [],
      settledTransfers: [],
    },
    'GET /spaces/:spaceId/reminders': buildList([]),
  };
}
