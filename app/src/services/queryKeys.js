/** Key of data inside one space. `resource` is what invalidation.js matches events against. */
export function getSpaceQueryKey(spaceId, resource, ...parameters) {
  return ['space', spaceId, resource, ...parameters];
}

/** Key of data that belongs to the signed-in account and spans its spaces. */
export function getAccountQueryKey(resource, ...parameters) {
  return ['account', resource, ...parameters];
}

export function getExpenseQueryKey(spaceId, expenseId) {
  return getSpaceQueryKey(spaceId, 'expenses', 'detail', expenseId);
}

export function getHistoryQueryKey(spaceId) {
  return getSpaceQueryKey(spaceId, 'messages', 'conversation');
}
