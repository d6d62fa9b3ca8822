import { randomUUID } from 'node:crypto';

import { getLocalDate } from '@hanjip/domain/dates';

export function buildHomeSpace(overrides) {
  return {
    id: randomUUID(),
    kind: 'property',
    name: 'Mapo House',
    icon: 'home',
    color: 'green',
    currency: 'KRW',
    timeZone: 'Asia/Seoul',
    role: 'tenant',
    isManager: false,
    memberCount: 4,
    netMinor: 0,
    unreadMessageCount: 0,
    isArchived: false,
    nextCharge: null,
    ...overrides,
  };
}

export function buildHome(overrides) {
  return { spaces: [], attentionItems: [], spacesWithMembers: [], ...overrides };
}

export function buildPropertySummary(overrides) {
  return {
    spaceId: randomUUID(),
    name: 'Mapo House',
    currency: 'KRW',
    period: '2027-01',
    today: getLocalDate(new Date(), 'Asia/Seoul'),
    tenantCount: 3,
    rentNotSetCount: 0,
    paidCount: 1,
    pendingCount: 2,
    overdueCount: 0,
    collectedMinor: 500_000,
    chargedMinor: 1_500_000,
    reviewCount: 0,
    earlierUnpaidMinor: 0,
    earlierUnpaidPeriodCount: 0,
    earliestUnpaidPeriod: null,
    openMaintenanceCount: 0,
    ...overrides,
  };
}

export function buildDashboard(overrides) {
  return {
    items: [],
    nextCursor: null,
    lateTenants: [],
    receiptsToReview: [],
    endingLeases: [],
    notYetDueCharges: [],
    reminders: [],
    collections: [],
    ...overrides,
  };
}
