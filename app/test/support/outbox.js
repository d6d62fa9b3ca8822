import { randomUUID } from 'node:crypto';

import { act } from '@testing-library/react-native';

import { enqueueOperation } from '../../src/stores/outboxStore';
import { getDeviceDate } from '../../src/utils/deviceDate';
import { minjun, sita } from './members';

/** Adds to the outbox a ₩10,000 expense that Sita paid and shares with Minjun. */
export function enqueueExpense(spaceId, overrides) {
  const request = {
    id: randomUUID(),
    title: 'Rice',
    amountMinor: 10_000,
    currency: 'KRW',
    category: 'groceries',
    expenseDate: getDeviceDate(),
    payerMemberId: sita.id,
    splitMode: 'equal',
    participants: [{ memberId: sita.id }, { memberId: minjun.id }],
    ...overrides,
  };
  const target = { resourceType: 'expense', id: request.id, spaceId };
  return act(() => enqueueOperation(target, { type: 'save', request }));
}
