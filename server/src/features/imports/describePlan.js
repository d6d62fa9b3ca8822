import { sumIntegers } from '@hanjip/domain/allocation';
import { convertAmount } from '@hanjip/domain/exchangeRates';

import { calculateNets, describeRemoval } from './importHistory.js';

/** Returns what the user decides on when the file contradicts earlier imports. */
export function describeChoice({ changedSeries, missingPermanentRowCount }) {
  return {
    changedImports: changedSeries.map(({ importIds, createdAt, rows, missingRowCount }) => ({
      id: importIds.at(-1),
      createdAt,
      rowCount: rows.length,
      missingRowCount,
    })),
    missingPermanentRowCount,
  };
}

/** Lists the entries that imports added or that the file's rows repeat, as they will be afterwards. */
function listImportedEntries({ remainder, rows, newRows }) {
  const entryIds = new Set([
    ...remainder.importedRows.map(({ entryId }) => entryId),
    ...rows.map(({ ledgerEntryId }) => ledgerEntryId),
  ]);
  const storedEntries = remainder.ledgerEntries.filter(({ id }) => entryIds.has(id));
  return [...storedEntries, ...newRows.map(({ entry }) => entry)];
}

/**
 * Returns a person's `fileTotalMinor` over the currencies that can be imported, or null without one.
 * `isComplete` is false if they also have a total in a currency without a rate.
 */
function sumFileTotals(totals, personIndex, { currency, exchangeRates }) {
  const amountsMinor = totals.map((total) => {
    const amountMinor = total.totalsMinor[personIndex];
    const rate = exchangeRates[total.currency];
    if (total.currency === currency || !amountMinor) return amountMinor;
    if (!rate) return null;
    const original = { currency: total.currency, amountMinor: Math.abs(amountMinor), rate };
    return Math.sign(amountMinor) * convertAmount(original, currency);
  });
  const knownAmountsMinor = amountsMinor.filter((amountMinor) => amountMinor !== null);
  return {
    fileTotalMinor: knownAmountsMinor.length > 0 ? sumIntegers(knownAmountsMinor) : null,
    isComplete: knownAmountsMinor.length === amountsMinor.length,
  };
}

function listOtherCurrencies(rows, spaceCurrency) {
  const rowCounts = new Map();
  for (const { skipCode, currency } of rows) {
    if (skipCode || currency === spaceCurrency) continue;
    rowCounts.set(currency, (rowCounts.get(currency) ?? 0) + 1);
  }
  return [...rowCounts].map(([currency, rowCount]) => ({ currency, rowCount }));
}

/** Returns the response of a dry run. */
export async function describePlan(plan, { space, file, input }) {
  const { currency } = space;
  const { id, exchangeRates = {} } = input;
  const getImportedNet = await calculateNets(listImportedEntries(plan));

  const people = plan.people.map(({ name, memberId, isNewGuest, suggestedMemberId }, index) => {
    const { fileTotalMinor, isComplete } = sumFileTotals(file.totals, index, {
      currency,
      exchangeRates,
    });
    const importedNetMinor = getImportedNet(memberId);
    return {
      name,
      memberId: isNewGuest ? null : memberId,
      suggestedMemberId,
      netMinor: plan.getNet(memberId),
      importedNetMinor,
      fileTotalMinor,
      matchesFile:
        isComplete && importedNetMinor === fileTotalMinor && plan.missingPermanentRowCount === 0,
    };
  });

  return {
    id,
    ...plan.summary,
    ...describeChoice(plan),
    isChoiceRequired: plan.isChoiceRequired,
    removal: plan.isReplacing ? describeRemoval(plan.remainder.removedEntries) : null,
    people,
    missingMemberIds: plan.missingMembers.map((member) => member.id),
    returningMemberIds: plan.returningMembers.map((member) => member.id),
    otherCurrencies: listOtherCurrencies(file.rows, currency),
    mismatchedTotals: file.totals
      .filter(({ matchesRows }) => !matchesRows)
      .map((total) => ({ lineNumber: total.lineNumber, currency: total.currency })),
  };
}
