import { z } from 'zod';
import { extractInviteCode, INVITE_CODE_LENGTH } from '../inviteCodes.js';
import {
  calendarDateSchema,
  currencyShape,
  describeIssue,
  idSchema,
  nonNegativeAmountMinorSchema,
} from './commonSchemas.js';
import { personNameSchema } from './memberSchemas.js';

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

export function hasTenancyTerms({ monthlyRentMinor, depositAgreedMinor, startDate }) {
  return [monthlyRentMinor, depositAgreedMinor, startDate].some((term) => term !== null);
}

export const createPersonalInviteSchema = z
  .object({
    id: idSchema,
    name: personNameSchema.nullable().default(null),
    role: z.literal('landlord').nullable().default(null),
    monthlyRentMinor: nonNegativeAmountMinorSchema.nullable().default(null),
    depositAgreedMinor: nonNegativeAmountMinorSchema.nullable().default(null),
    startDate: calendarDateSchema.nullable().default(null),
    guestMemberId: idSchema.nullable().default(null),
    ...currencyShape,
  })
  .refine((invite) => !invite.role || !(hasTenancyTerms(invite) || invite.guestMemberId), {
    path: ['role'],
    ...describeIssue(
      'invite_landlord_terms',
      'role must be null with tenancy terms or guestMemberId',
    ),
  });
