import { buildSpace, createSpaceRoutes } from '../support/builders';
import { landlord, minjun } from '../support/members';
import { renderApp } from '../support/renderApp';

export const DEDUCTION = {
  id: '5d0c3a52-9c0e-4a53-8a77-0f6c1d2e3b4a',
  memberId: minjun.id,
  type: 'deduction',
  amountMinor: 50_000,
  note: 'Broken window',
  date: '2027-01-05',
  isRentPayment: false,
  corrections: [],
  deletedByMemberId: null,
  deletedAt: null,
};

export const DEPOSIT = {
  memberId: minjun.id,
  tenancyId: '0b9f6c1e-3f57-4d0a-9a52-7c1e5b8d2a64',
  hasLeft: false,
  agreedMinor: 3_000_000,
  paidMinor: 2_000_000,
  deductedMinor: 50_000,
  refundedMinor: 0,
  heldMinor: 1_950_000,
  entries: [DEDUCTION],
  deletedEntries: [],
};

export const DEPOSIT_PATH = '/spaces/:spaceId/members/:memberId/deposit';

/** Opens `routeName` for Minjun's deposit, signed in as `member`. */
export function renderDepositRoute(routeName, { member = landlord, params, routes } = {}) {
  const space = buildSpace({ member });
  return renderApp({
    route: { name: routeName, params: { spaceId: space.id, memberId: minjun.id, ...params } },
    routes: {
      ...createSpaceRoutes({ space, members: [landlord, minjun] }),
      [`GET ${DEPOSIT_PATH}`]: DEPOSIT,
      ...routes,
    },
  });
}
