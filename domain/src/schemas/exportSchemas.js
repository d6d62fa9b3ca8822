import { z } from 'zod';

export const rentLedgerFilterSchema = z.object({ year: z.string().regex(/^(19|20|21)\d\d$/) });
