import { z } from 'zod';
import { SPACE_COLORS, SPACE_ICONS } from '../spaceAppearance.js';
import {
  bankDetailsSchema,
  createNameSchema,
  currencySchema,
  dayOfMonthSchema,
  describeIssue,
  idSchema,
} from './commonSchemas.js';
import { MAX_MEMBER_COUNT, personNameSchema } from './memberSchemas.js';

const MAX_SPACE_NAME_LENGTH = 60;
const MAX_REMINDER_LEAD_DAYS = 14;

export const SPACE_DEFAULTS = {
  currency: 'KRW',
  rentDay: 1,
  reminderLeadDays: 3,
  timeZone: 'Asia/Seoul',
};

// Abbreviations ('IST') and offsets ('+09:00') mean different zones to Intl and to PostgreSQL.
const IANA_TIME_ZONE_PATTERN = /^(UTC|[A-Za-z]+(\/[A-Za-z0-9_+-]+){1,2})$/;

/** Checks only the form of the name. A phone's forms use it, because a phone knows fewer zones. */
export const timeZoneNameSchema = z.string().regex(IANA_TIME_ZONE_PATTERN);

/** Whether this runtime's Intl knows `timeZone`. */
export function isValidTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return IANA_TIME_ZONE_PATTERN.test(timeZone);
  } catch {
    return false;
  }
}

const nameSchema = createNameSchema({ max: MAX_SPACE_NAME_LENGTH });
const reminderLeadDaysSchema = z.int().min(0).max(MAX_REMINDER_LEAD_DAYS);
const timeZoneSchema = z
  .string()
  .refine(
    isValidTimeZone,
    describeIssue('time_zone_unsupported', 'timeZone must be an IANA time zone name'),
  );

const appearanceShape = {
  icon: z.enum(SPACE_ICONS).optional(),
  color: z.enum(SPACE_COLORS).optional(),
};

export const createSpaceSchema = z.object({
  id: idSchema,
  kind: z.enum(['property', 'friend_group']),
  name: nameSchema,
  currency: currencySchema.default(SPACE_DEFAULTS.currency),
  rentDay: dayOfMonthSchema.default(SPACE_DEFAULTS.rentDay),
  reminderLeadDays: reminderLeadDaysSchema.default(SPACE_DEFAULTS.reminderLeadDays),
  timeZone: timeZoneSchema.default(SPACE_DEFAULTS.timeZone),
  isResident: z.boolean().default(false),
  ...appearanceShape,
  guestNames: z
    .array(personNameSchema)
    .max(MAX_MEMBER_COUNT - 1)
    .optional(),
});

/** An omitted field keeps its value; `bankDetails: null` removes the details. */
export const updateSpaceSchema = z
  .object({
    name: nameSchema,
    currency: currencySchema,
    rentDay: dayOfMonthSchema,
    reminderLeadDays: reminderLeadDaysSchema,
    timeZone: timeZoneSchema,
    bankDetails: bankDetailsSchema.nullable(),
    ...appearanceShape,
  })
  .partial();
