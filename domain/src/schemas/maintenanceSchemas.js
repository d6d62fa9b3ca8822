import { z } from 'zod';
import { createTextSchema, describeIssue, idSchema } from './commonSchemas.js';

export const MAINTENANCE_STATUSES = ['open', 'in_progress', 'resolved', 'closed'];
export const MAX_MAINTENANCE_PHOTO_COUNT = 3;
export const MAX_MAINTENANCE_TITLE_LENGTH = 80;
export const MAX_MAINTENANCE_DESCRIPTION_LENGTH = 2000;
export const MAX_MAINTENANCE_NOTE_LENGTH = 1000;

export const maintenanceStatusSchema = z.enum(MAINTENANCE_STATUSES);

export const createMaintenanceRequestSchema = z.object({
  id: idSchema,
  title: createTextSchema({ max: MAX_MAINTENANCE_TITLE_LENGTH }),
  description: createTextSchema({ max: MAX_MAINTENANCE_DESCRIPTION_LENGTH }),
});

export const createMaintenanceUpdateSchema = z
  .object({
    id: idSchema,
    status: maintenanceStatusSchema.nullish(),
    note: createTextSchema({ min: 0, max: MAX_MAINTENANCE_NOTE_LENGTH }).nullish(),
  })
  .refine(({ status, note }) => Boolean(status || note), {
    path: ['note'],
    ...describeIssue('maintenance_update_empty', 'At least one of status and note is required'),
  });
