import { z } from 'zod';
import { extractInviteCode, INVITE_CODE_LENGTH } from '../inviteCodes.js';
import {
  calendarDateSchema,
  currencyShape,
  describeIssue,
  idSchema,
  nonNegativeAmountMinorSchema,
} from './commonSchemas.js';

const MAX_PASTED_MESSAGE_LENGTH = 1000;

export const inviteCodeSchema = z.object({
  inviteCode: z
    .string()
    .max(MAX_PASTED_MESSAGE_LENGTH)
    .transform(extractInviteCode)
    .refine(
      (inviteCode) => inviteCode !== null,
      describeIssue(
        'invite_code_incomplete',
        `inviteCode must contain ${INVITE_CODE_LENGTH} letters and digits`,
      ),
    ),
});

export const createPersonalInviteSchema = z.object({
  id: idSchema,
  monthlyRentMinor: nonNegativeAmountMinorSchema.nullable().default(null),
  depositAgreedMinor: nonNegativeAmountMinorSchema.nullable().default(null),
  startDate: calendarDateSchema.nullable().default(null),
  guestMemberId: idSchema.nullable().default(null),
  ...currencyShape,
});
