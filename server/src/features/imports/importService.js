import { randomUUID } from 'node:crypto';

import { allocateEqually } from '@hanjip/domain/allocation';
import { addNetEffects } from '@hanjip/domain/netEffects';

import { iterateBatches, mapInBatches } from '../../csv/batches.js';
import { createOnce } from '../../http/idempotency.js';
import { withManagerLock } from '../../http/permissions.js';
import { publishEvents } from '../../realtime/events.js';
import { insertActivity } from '../activities/activityQueries.js';
import { listBalances } from '../balances/balanceQueries.js';
import { insertExpenseBatch, insertPayersAndShares } from '../expenses/expenseQueries.js';
import { listMembers } from '../members/memberQueries.js';
import { addNamedMember } from '../members/memberService.js';
import {
  findImportResult,
  insertImport,
  insertImportedFingerprints,
  insertSettlementBatch,
  refreshExpenseStatistics,
  upsertImportedPeople,
} from './importQueries.js';
import { parseLedgerFile } from './parseLedgerFile.js';
import { planImport } from './planImport.js';

const LARGE_IMPORT_EXPENSE_COUNT = 1000;

/** An entry is an equal split only if saving it again as one would give the same shares. */
function detectSplitMode({ amountMinor, shares }, memberOrders) {
  const participants = shares.toSorted(
    (first, second) => memberOrders.get(first.memberId) - memberOrders.get(second.memberId),
  );
  const isEqual = allocateEqually(amountMinor, shares.length).every(
    (shareMinor, index) => shareMinor === participants[index].shareMinor,
  );
  return isEqual ? 'equal' : 'custom';
}

async function storePeople(transaction, { space, now }, people) {
  for (const { memberId, guestName } of people.filter(({ isNewGuest }) => isNewGuest)) {
    const guest = {
      id: memberId,
      spaceId: space.id,
      name: guestName,
      role: 'guest',
      joinedAt: now,
    };
    await addNamedMember(transaction, guest);
  }
  await upsertImportedPeople(transaction, space.id, people);
}

async function storeExpenses(transaction, { space, member, now }, entries) {
  const members = await listMembers(transaction, space.id);
  const memberOrders = new Map(members.map(({ id, memberOrder }) => [id, memberOrder]));
  // Ascending ids keep consecutive inserts on the same index pages.
  const ids = entries.map(() => randomUUID()).sort();
  const expenses = await mapInBatches(entries, (entry, index) => ({
    ...entry,
    id: ids[index],
    spaceId: space.id,
    createdByMemberId: member.id,
    createdAt: now,
    expenseDate: entry.date,
    payerMemberId: entry.payers[0].memberId,
    splitMode: detectSplitMode(entry, memberOrders),
  }));

  for await (const batch of iterateBatches(expenses)) {
    await insertExpenseBatch(transaction, batch);
  }
  if (expenses.length >= LARGE_IMPORT_EXPENSE_COUNT) await refreshExpenseStatistics(transaction);
  for await (const batch of iterateBatches(expenses)) {
    await insertPayersAndShares(transaction, batch);
  }
}

async function storePlan(transaction, origin, { people, entries, fingerprints, summary }) {
  const { space, member, now } = origin;
  const expenses = entries.filter(({ isSettlement }) => !isSettlement);
  const settlements = entries.filter(({ isSettlement }) => isSettlement);

  await storePeople(transaction, origin, people);
  await storeExpenses(transaction, origin, expenses);
  for await (const batch of iterateBatches(settlements)) {
    await insertSettlementBatch(transaction, { space, memberId: member.id }, batch);
  }
  for await (const batch of iterateBatches(fingerprints)) {
    await insertImportedFingerprints(transaction, space.id, batch);
  }
  await insertActivity(transaction, {
    spaceId: space.id,
    type: 'expenses_imported',
    actorMemberId: member.id,
    details: { expenseCount: summary.expenseCount, settlementCount: summary.settlementCount },
    createdAt: now,
  });
  await publishEvents(transaction, [
    { type: 'expense.changed', spaceId: space.id },
    { type: 'settlement.changed', spaceId: space.id },
  ]);
}

/** Returns each member's net as it will be once `entries` are added. */
async function calculateResultingNets(database, spaceId, entries) {
  const balances = await listBalances(database, spaceId);
  const netsByMemberId = new Map(balances.map(({ memberId, netMinor }) => [memberId, netMinor]));
  await mapInBatches(entries, (entry) => addNetEffects(netsByMemberId, entry));
  return netsByMemberId;
}

/** Returns the result that createImport would have now, with each person's match and net. */
export async function previewImport({ pool }, { space }, { id, buffer, memberMapping }) {
  const file = await parseLedgerFile(buffer, space.currency);
  const plan = await planImport(pool, { space, file, memberMapping });
  const netsByMemberId = await calculateResultingNets(pool, space.id, plan.entries);
  const people = plan.people.map(({ name, memberId, isNewGuest, suggestedMemberId }, index) => ({
    name,
    memberId: isNewGuest ? null : memberId,
    suggestedMemberId,
    netMinor: netsByMemberId.get(memberId) ?? 0,
    fileTotalMinor: file.totalsMinor[index] ?? null,
  }));
  return { id, ...plan.summary, people };
}

export async function createImport({ pool, clock }, membership, input) {
  const { id, buffer, memberMapping } = input;
  // Parsed before the lock, so that an invalid file does not delay the space's other writes.
  const { currency } = membership.space;
  const parsedFile = await parseLedgerFile(buffer, currency);

  return withManagerLock(pool, membership, (transaction, { space, member }) =>
    createOnce(transaction, {
      resourceType: 'import',
      membership: { space, member },
      input,

      findStored: () => findImportResult(transaction, space.id, id),
      async create() {
        const now = clock.now();
        const hasCurrencyChanged = space.currency !== currency;
        const file = hasCurrencyChanged
          ? await parseLedgerFile(buffer, space.currency)
          : parsedFile;
        const plan = await planImport(transaction, { space, file, memberMapping });
        const result = { id, ...plan.summary };
        if (!(await insertImport(transaction, { spaceId: space.id, result, createdAt: now }))) {
          return undefined;
        }
        if (plan.entries.length > 0) await storePlan(transaction, { space, member, now }, plan);
        return result;
      },
    }),
  );
}
