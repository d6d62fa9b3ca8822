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

const EVENT_RESOURCES = new Set(Object.values(RESOURCES_BY_EVENT_TYPE).flat());

function parseQueryKey([scope, ...path]) {
  return scope === 'account' ? { resource: path[0] } : { spaceId: path[0], resource: path[1] };
}

export function isOutdatedByEvent({ queryKey }, event) {
  const { spaceId = event.spaceId, resource } = parseQueryKey(queryKey);
  const resources = RESOURCES_BY_EVENT_TYPE[event.type] ?? [];
  return spaceId === event.spaceId && resources.includes(resource);
}

/** Whether events keep the query current while the socket is open. */
export function isRealtimeQuery({ queryKey }) {
  return EVENT_RESOURCES.has(parseQueryKey(queryKey).resource);
}
