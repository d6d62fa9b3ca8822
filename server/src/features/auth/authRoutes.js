import { createSessionSchema, requestCodeSchema } from '@hanjip/domain/schemas/authSchemas';
import { Router } from 'express';
import { parseInput } from '../../http/validation.js';
import { sendSignInCode, signIn, signOut } from './authService.js';

export function createSignInRouter(context) {
  const router = Router();

  router.post('/auth/codes', async (request, response) => {
    await sendSignInCode(context, parseInput(requestCodeSchema, request.body), request.ip);
    response.status(202).end();
  });

  router.post('/auth/sessions', async (request, response) => {
    response.status(201).json(await signIn(context, parseInput(createSessionSchema, request.body)));
  });

  return router;
}

export function createSignOutRouter(context) {
  const router = Router();

  router.delete('/auth/sessions/current', async (request, response) => {
    await signOut(context, request.session);
    response.status(204).end();
  });

  return router;
}
