import { z } from 'zod';

import {
  amountMinorSchema,
  calendarDateSchema,
  createTextSchema,
  currencyShape,
  describeIssue,
  idSchema,
} from './commonSchemas.js';

export const MAX_SETTLEMENT_NOTE_LENGTH = 200;

export const createSettlementSchema = z
  .object({
    id: idSchema,
    fromMemberId: idSchema,
    toMemberId: idSchema,
    amountMinor: amountMinorSchema,
    settlementDate: calendarDateSchema.optional(),
    note: createTextSchema({ min: 0, max: MAX_SETTLEMENT_NOTE_LENGTH }).nullish(),
    transferId: idSchema.nullish(),
    allowsOutdatedTransfer: z.boolean().optional(),
    ...currencyShape,
  })
  .refine(({ fromMemberId, toMemberId }) => fromMemberId !== toMemberId, {
    path: ['toMemberId'],
    ...describeIssue('settlement_same_member', 'toMemberId must differ from fromMemberId'),
  });
