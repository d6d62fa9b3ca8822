import { profileChangeSchema, profileSchema } from '@hanjip/domain/schemas/profileSchemas';
import { Router } from 'express';
import { ApiError } from '../../http/ApiError.js';
import { parseInput } from '../../http/validation.js';
import { changeProfile, saveProfile } from './profileService.js';

export function createProfileRouter(context) {
  const router = Router();

  router.get('/profile', (request, response) => {
    if (!request.profile) throw new ApiError('profile_not_found');
    response.json(request.profile);
  });

  router.put('/profile', async (request, response) => {
    const { session, profile } = request;
    const input = parseInput(profileSchema, request.body);
    response.json(await saveProfile(context, { session, profile }, input));
  });

  router.patch('/profile', async (request, response) => {
    const { session, profile } = request;
    const change = parseInput(profileChangeSchema, request.body);
    response.json(await changeProfile(context, { session, profile }, change));
  });

  return router;
}
