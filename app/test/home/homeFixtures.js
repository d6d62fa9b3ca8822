import { randomUUID } from 'node:crypto';

export function buildHomeSpace(overrides) {
  return {
    id: randomUUID(),
    kind: 'property',
    name: 'Mapo House',
    currency: 'KRW',
    timeZone: 'Asia/Seoul',
    role: 'tenant',
    isManager: false,
    memberCount: 4,
    netMinor: 0,
    nextCharge: null,
    ...overrides,
  };
}

export function buildPropertySummary(overrides) {
  return {
    spaceId: randomUUID(),
    name: 'Mapo House',
    currency: 'KRW',
    period: '2027-01',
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
