export function getExpensePath(spaceId, expenseId) {
  return `/spaces/${spaceId}/expenses/${expenseId}`;
}

export function getMemberPath(spaceId, memberId) {
  return `/spaces/${spaceId}/members/${memberId}`;
}
