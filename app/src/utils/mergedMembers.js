import { buildExpense, listPayers, toExpenseInput } from '@hanjip/domain/expenses';
import { mergeExpenseMembers } from '@hanjip/domain/memberMerges';

// An outbox entry keeps the member ids that it was queued with, and the server resolves those that
// have been merged since. These functions do the same for display.

function mergeExpense(expense, merge) {
  return mergeExpenseMembers({ ...expense, payers: listPayers(expense) }, merge);
}

function mergeExpenseRequest(request, merge) {
  return { ...request, ...toExpenseInput(mergeExpense(buildExpense(request), merge)) };
}

function mergeSettlement(settlement, { sourceMemberId, targetMemberId }) {
  const resolveId = (memberId) => (memberId === sourceMemberId ? targetMemberId : memberId);
  return {
    ...settlement,
    fromMemberId: resolveId(settlement.fromMemberId),
    toMemberId: resolveId(settlement.toMemberId),
  };
}

const MERGE_FUNCTIONS = {
  expense: { mergeStored: mergeExpense, mergeRequest: mergeExpenseRequest },
  settlement: { mergeStored: mergeSettlement, mergeRequest: mergeSettlement },
};

function applyMerge(entry, merge) {
  if (!JSON.stringify(entry).includes(merge.sourceMemberId)) return entry;
  const { stored, operation } = entry;
  const { mergeStored, mergeRequest } = MERGE_FUNCTIONS[entry.resourceType];
  return {
    ...entry,
    stored: stored && mergeStored(stored, merge),
    operation: {
      ...operation,
      request: operation.request && mergeRequest(operation.request, merge),
    },
  };
}

/** Lists `{ sourceMemberId, targetMemberId }` for each member that was merged into one of `members`. */
export function listMerges(members) {
  return members.flatMap(({ id: targetMemberId, mergedMemberIds = [] }) =>
    mergedMemberIds.map((sourceMemberId) => ({ sourceMemberId, targetMemberId })),
  );
}

/** Returns `entry` as the server will store it after `merges`, or itself if none affects it. */
export function resolveMergedMembers(entry, merges) {
  return merges.reduce(applyMerge, entry);
}
