import { buildExpense } from '@hanjip/domain/expenses';
import { mergeExpenseMembers } from '@hanjip/domain/memberMerges';

import { resolveMembers } from '../balances/ledgerMembers.js';
import { listMerges } from '../members/mergeQueries.js';

export function listInvolvedMemberIds({ payers, shares }) {
  return [...payers, ...shares].map(({ memberId }) => memberId);
}

/** Lists the members that were merged away as `{ sourceMemberId, sourceMemberOrder, targetMemberId }`. */
async function listMemberMerges(transaction, members) {
  const targetIds = members
    .filter((member) => member.mergedMemberIds.length > 0)
    .map(({ id }) => id);
  return targetIds.length > 0 ? listMerges(transaction, targetIds) : [];
}

/**
 * Returns the content to store for `input`, which may name only `members` and those merged into
 * them. A write that a phone queued before a merge is split as it was entered, and then merged.
 */
export async function buildContent(transaction, input, members) {
  const merges = await listMemberMerges(transaction, members);
  const mergedMembers = merges.map((merge) => ({
    id: merge.sourceMemberId,
    memberOrder: merge.sourceMemberOrder,
  }));
  const orderedMemberIds = [...members, ...mergedMembers]
    .sort((first, second) => first.memberOrder - second.memberOrder)
    .map(({ id }) => id);
  const content = merges.reduce(mergeExpenseMembers, buildExpense(input, orderedMemberIds));
  resolveMembers(members, listInvolvedMemberIds(content));
  const getIndex = ({ memberId }) => orderedMemberIds.indexOf(memberId);
  const shares = content.shares.toSorted((first, second) => getIndex(first) - getIndex(second));
  return { ...content, shares };
}
