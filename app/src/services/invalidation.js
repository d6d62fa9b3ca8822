import { getQueryClient } from '../stores/sessionStore';

const OVERVIEW = ['home', 'dashboard', 'deletionPlan'];
const STATEMENTS = ['moveOut', 'departureBlockers', 'mergePreview', ...OVERVIEW];
const LEDGER = ['balances', 'settlementPlan', 'activity', 'space', ...STATEMENTS];
const MEMBERSHIP = ['spaces', 'space', 'members', 'invites', 'tenancies', 'bankDetails'];
const RENT = ['tenancies', 'charges', 'deposits', 'rentAccount', 'rentGrid', 'rentCosts'];
const PRIVATE_RECORDS = [...RENT, 'maintenance'];

/** The space and account resources that each realtime event outdates. */
const RESOURCES_BY_EVENT_TYPE = {
  joined: OVERVIEW,
  'space.changed': [...MEMBERSHIP, ...PRIVATE_RECORDS, ...OVERVIEW],
  'member.changed': [...MEMBERSHIP, ...PRIVATE_RECORDS, ...LEDGER, 'bills'],
  'membership.changed': ['spaces', 'space', 'notifications', ...OVERVIEW],
  'invite.changed': ['space', 'invites'],
  'expense.changed': ['expenses', 'imports', ...LEDGER],
  'settlement.changed': ['settlements', ...LEDGER],
  'bill.changed': ['bills', 'moveOut', 'home'],
  'tenancy.changed': ['members', ...RENT, ...STATEMENTS],
  'charge.changed': [...RENT, ...STATEMENTS],
  'deposit.changed': [...RENT, ...STATEMENTS],
  'announcement.created': ['announcements'],
  'announcement.changed': ['announcements', 'notifications'],
  'chat.message': ['messages', 'home', 'notifications'],
  'maintenance.changed': ['maintenance', 'dashboard'],
  'notification.created': ['notifications'],
};

/**
 * Refetches the matching queries that are on screen and marks the others stale. A request in flight
 * is cancelled first, because its response can predate the change.
 */
export async function refetchQueries(filters) {
  const queryClient = getQueryClient();
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function invalidateForEvent({ type, spaceId }) {
  const resources = RESOURCES_BY_EVENT_TYPE[type] ?? [];
  return refetchQueries({
    predicate: ({ queryKey: [scope, ...path] }) =>
      scope === 'account'
        ? resources.includes(path[0])
        : path[0] === spaceId && resources.includes(path[1]),
  });
}
