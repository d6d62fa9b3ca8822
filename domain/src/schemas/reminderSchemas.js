import { z } from 'zod';

import { idSchema } from './commonSchemas.js';

export const createReminderSchema = z.object({
  id: idSchema,
  debtorMemberId: idSchema,
  kind: z.enum(['balance', 'rent']),
});
