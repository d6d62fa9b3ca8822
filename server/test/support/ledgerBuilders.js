import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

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

async function postCreated(user, path, body) {
  const response = await user.post(path, body);
  assert.equal(response.status, 201, response.text);
  return response.body;
}

/** Creates a friend group, which `members[0]` manages, with functions to read and fill its ledger. */
export async function createLedger(server, { memberCount = 3 } = {}) {
  const { space, path, members } = await createFriendGroup(server, { memberCount });
  const [manager] = members;

  /** The payer creates the expense, or the manager does when the payer is a guest. */
  function addExpense(payer, participants, overrides) {
    const creator = payer.token ? payer : manager;
    return postCreated(creator, `${path}/expenses`, buildExpense(payer, participants, overrides));
  }

  function addSettlement(sender, receiver, amountMinor) {
    const request = buildSettlement(sender, receiver, amountMinor);
    return postCreated(manager, `${path}/settlements`, request);
  }

  /** Returns the nets of the current members in member order. */
  async function getNets() {
    const { body } = await manager.get(`${path}/balances`);
    return body.items.map(({ netMinor }) => netMinor);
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
    getNets,
    setNets,
    addNamedGuest,
    removeMember,
  };
}
