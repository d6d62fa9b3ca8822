export function getExpensePath(spaceId, expenseId) {
  return `/spaces/${spaceId}/expenses/${expenseId}`;
}
