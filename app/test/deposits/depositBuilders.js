import { buildMember, buildSpace, createSpaceRoutes } from '../support/builders';
import { renderApp } from '../support/renderApp';

export const LANDLORD = buildMember({ name: 'Jiyoung', role: 'landlord', isManager: true });
export const TENANT = buildMember({ name: 'Minjun' });

export const DEDUCTION = {
  id: '5d0c3a52-9c0e-4a53-8a77-0f6c1d2e3b4a',
  memberId: TENANT.id,
  type: 'deduction',
  amountMinor: 50_000,
  note: 'Broken window',
  date: '2027-01-05',
};

export const DEPOSIT = {
  memberId: TENANT.id,
  hasLeft: false,
  agreedMinor: 3_000_000,
  paidMinor: 2_000_000,
  deductedMinor: 50_000,
  refundedMinor: 0,
  heldMinor: 1_950_000,
  entries: [DEDUCTION],
};

export const DEPOSIT_PATH = '/spaces/:spaceId/members/:memberId/deposit';

/** Opens `routeName` for TENANT's deposit, signed in as `member`. */
export function renderDepositRoute(routeName, { member = LANDLORD, params, routes } = {}) {
  const space = buildSpace({ member });
  return renderApp({
    route: { name: routeName, params: { spaceId: space.id, memberId: TENANT.id, ...params } },
    routes: {
      ...createSpaceRoutes({ space, members: [LANDLORD, TENANT] }),
      [`GET ${DEPOSIT_PATH}`]: DEPOSIT,
      ...routes,
    },
  });
}
