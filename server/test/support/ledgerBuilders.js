import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { createResource, listItems } from './apiClient.js';
import { addGuest, createFriendGroup } from './builders.js';

/** Returns the request for ₩9,000 that `payer` paid and `participants` share equally. */
export function buildExpense(payer, participants, overrides) {
  return {
    id: randomUUID(),
    title: 'Groceries',
    amountMinor: 9000,
    category: 'groceries',
    expenseDate: '2027-03-08',
    payerMemberId: payer.memberId,
    splitMode: 'equal',
    participants: participants.map(({ memberId }) => ({ memberId })),
    ...overrides,
  };
}

export function buildSettlement(sender, receiver, amountMinor) {
  return {
    id: randomUUID(),
    fromMemberId: sender.memberId,
    toMemberId: receiver.memberId,
    amountMinor,
  };
}

/** Returns the request that saves `expense` again with `changes`. */
export function buildEdit(expense, changes) {
  return { ...expense, participants: expense.shares, ...changes };
}

/** Returns the fields of a split in which `members` have these `basisPointValues`. */
export function buildPercentSplit(members, basisPointValues) {
  const participants = members.map(({ memberId }, index) => ({
    memberId,
    basisPoints: basisPointValues[index],
  }));
  return { splitMode: 'percent', participants };
}

/** Returns the nets of the current members in member order. */
export async function listNets(user, path) {
  const balances = await listItems(user, `${path}/balances`);
  return balances.map(({ netMinor }) => netMinor);
}

/** Creates a friend group, which `members[0]` manages, with functions to read and fill its ledger. */
export async function createLedger(server, { memberCount = 3 } = {}) {
  const { space, path, members } = await createFriendGroup(server, { memberCount });
  const [manager] = members;

  /** The payer creates the expense, or the manager does when the payer is a guest. */
  function addExpense(payer, participants, overrides) {
    const creator = payer.token ? payer : manager;
    return createResource(
      creator,
      `${path}/expenses`,
      buildExpense(payer, participants, overrides),
    );
  }

  function addSettlement(sender, receiver, amountMinor) {
    const request = buildSettlement(sender, receiver, amountMinor);
    return createResource(manager, `${path}/settlements`, request);
  }

  /** Adds expenses that give `members` these nets, which must sum to 0. */
  async function setNets(nets) {
    for (const [index, netMinor] of nets.entries()) {
      if (index === 0 || netMinor === 0) continue;
      const [payer, participant] =
        netMinor > 0 ? [members[index], manager] : [manager, members[index]];
      await addExpense(payer, [participant], { amountMinor: Math.abs(netMinor) });
    }
  }

  async function addNamedGuest(name) {
    const { id } = await addGuest(manager, space, name);
    return { memberId: id };
  }

  async function removeMember({ memberId }) {
    const response = await manager.delete(`${path}/members/${memberId}`);
    assert.equal(response.status, 204, response.text);
  }

  return {
    space,
    path,
    members,
    addExpense,
    addSettlement,
    getNets: () => listNets(manager, path),
    setNets,
    addNamedGuest,
    removeMember,
  };
}

/** Adds an expense after which `debtorMemberId` owes `payer` the whole amount. */
export function addDebt(payer, path, { debtorMemberId, amountMinor = 10_000 }) {
  const request = buildExpense(payer, [{ memberId: debtorMemberId }], { amountMinor });
  return createResource(payer, `${path}/expenses`, request);
}
