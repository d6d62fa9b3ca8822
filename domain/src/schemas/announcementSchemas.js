import { z } from 'zod';
import { createTextSchema, idSchema } from './commonSchemas.js';

export const MAX_ANNOUNCEMENT_LENGTH = 2000;

export const updateAnnouncementSchema = z.object({
  body: createTextSchema({ max: MAX_ANNOUNCEMENT_LENGTH }),
});

export const createAnnouncementSchema = updateAnnouncementSchema.extend({ id: idSchema });
