import { z } from 'zod';
import { createNameSchema, idSchema } from './commonSchemas.js';

/** Counts current members, those without an account included. */
export const MAX_MEMBER_COUNT = 100;
/** The spaces in which one account is a current member. */
export const MAX_SPACE_COUNT = 200;
export const MAX_PERSON_NAME_LENGTH = 60;

export const personNameSchema = createNameSchema({ max: MAX_PERSON_NAME_LENGTH });

export const createGuestSchema = z.object({ id: idSchema, name: personNameSchema });

export const createTenantSchema = createGuestSchema;

export const updateMemberSchema = z
  .object({ name: personNameSchema, role: z.enum(['landlord', 'tenant', 'guest']) })
  .partial();

export const transferManagementSchema = z.object({ memberId: idSchema });

export const mergePreviewSchema = z.object({ sourceMemberId: idSchema });

export const mergeMembersSchema = mergePreviewSchema.extend({
  keptTerms: z.enum(['source', 'target']).optional(),
});
