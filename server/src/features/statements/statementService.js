import { ApiError } from '../../http/ApiError.js';
import { buildPage } from '../../http/pagination.js';
import { findMember } from '../members/memberQueries.js';
import { listExpenseDetails, listSettlementDetails, readStatement } from './statementQueries.js';

const PAGE_SIZE = 30;

async function addDetails(pool, memberId, lines) {
  const listIds = (type) => lines.filter((line) => line.type === type).map(({ id }) => id);
  const [expenses, settlements] = await Promise.all([
    listExpenseDetails(pool, memberId, listIds('expense')),
    listSettlementDetails(pool, listIds('settlement')),
  ]);
  const detailsByType = { expense: expenses, settlement: settlements };
  return lines.map((line) => ({
    ...line,
    ...detailsByType[line.type].find(({ id }) => id === line.id),
  }));
}

/** Returns a page of the entries since the member's net was last 0, or of those up to then. */
export async function getStatementPage({ pool }, space, memberId, { isEarlier, cursor }) {
  if (!(await findMember(pool, space.id, memberId))) throw new ApiError('member_not_found');

  const { lines, ...totals } = await readStatement(pool, {
    spaceId: space.id,
    memberId,
    isEarlier,
    beforeNumber: cursor?.[0] ?? Number.MAX_SAFE_INTEGER,
    limit: PAGE_SIZE + 1,
  });
  const { items, nextCursor } = buildPage(lines, PAGE_SIZE, ({ entryNumber }) => [entryNumber]);
  return { ...totals, items: await addDetails(pool, memberId, items), nextCursor };
}
