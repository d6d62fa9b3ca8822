import { z } from 'zod';
import { createTextSchema, idSchema } from './commonSchemas.js';

/** Counts current members, guests included. */
export const MAX_MEMBER_COUNT = 100;
export const MAX_PERSON_NAME_LENGTH = 60;

export const personNameSchema = createTextSchema({ max: MAX_PERSON_NAME_LENGTH });

export const createGuestSchema = z.object({ id: idSchema, name: personNameSchema });

export const transferManagementSchema = z.object({ memberId: idSchema });
