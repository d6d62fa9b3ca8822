import { createSessionSchema, requestCodeSchema } from '@hanjip/domain/schemas/authSchemas';
import { Router } from 'express';
import { buildList } from '../../http/pagination.js';
import { parseId, parseInput } from '../../http/validation.js';
import {
  CODE_PURPOSES,
  sendVerificationCode,
} from '../verificationCodes/verificationCodeService.js';
import { listAccountSessions, signIn, signOut } from './authService.js';

export function createSignInRouter(context) {
  const router = Router();

  router.post('/auth/codes', async (request, response) => {
    await sendVerificationCode(context, {
      ...parseInput(requestCodeSchema, request.body),
      purpose: CODE_PURPOSES.signIn,
      ipAddress: request.ip,
    });
    response.status(202).end();
  });

  router.post('/auth/sessions', async (request, response) => {
    const input = parseInput(createSessionSchema, request.body);
    response.status(201).json(await signIn(context, { ...input, ipAddress: request.ip }));
  });

  return router;
}

export function createSignOutRouter(context) {
  const router = Router();

  router.get('/auth/sessions', async (request, response) => {
    response.json(buildList(await listAccountSessions(context, request.session)));
  });

  router.delete('/auth/sessions/current', async (request, response) => {
    const { id: sessionId, email } = request.session;
    await signOut(context, { email, sessionId });
    response.status(204).end();
  });

  router.delete('/auth/sessions/:sessionId', async (request, response) => {
    const sessionId = parseId(request.params.sessionId);
    await signOut(context, { email: request.session.email, sessionId });
    response.status(204).end();
  });

  return router;
}
