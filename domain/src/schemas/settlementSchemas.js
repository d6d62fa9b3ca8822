import { z } from 'zod';

import { amountMinorSchema, currencyShape, describeIssue, idSchema } from './commonSchemas.js';

export const createSettlementSchema = z
  .object({
    id: idSchema,
    fromMemberId: idSchema,
    toMemberId: idSchema,
    amountMinor: amountMinorSchema,
    transferId: idSchema.nullish(),
    allowsOutdatedTransfer: z.boolean().optional(),
    ...currencyShape,
  })
  .refine(({ fromMemberId, toMemberId }) => fromMemberId !== toMemberId, {
    path: ['toMemberId'],
    ...describeIssue('settlement_same_member', 'toMemberId must differ from fromMemberId'),
  });
