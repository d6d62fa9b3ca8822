import { MAX_EMAIL_LENGTH } from '@hanjip/domain/schemas/authSchemas';
import cookieParser from 'cookie-parser';
import express, { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../../http/validation.js';
import { createPageErrorHandler } from '../../pages/errorPage.js';
import { getPageLanguage, sendPage } from '../../pages/layout.js';
import { calculateHmac } from '../auth/credentials.js';
import { FORM_ACTIONS, INITIAL_STATE, loadDeletionView } from './deletionFlow.js';
import { buildDeletionPage, DELETION_PAGE_PATH } from './deletionPage.js';

const COOKIE_NAME = 'account_deletion';
const STATE_LIFETIME_MS = 30 * 60_000;
const COOKIE_OPTIONS = {
  path: DELETION_PAGE_PATH,
  maxAge: STATE_LIFETIME_MS,
  signed: true,
  httpOnly: true,
  secure: true,
  sameSite: 'lax',
};

const formSchema = z.object({
  action: z.enum(Object.keys(FORM_ACTIONS)),
  formId: z.uuid(),
  // An invalid address returns to its field through the cookie, whose size is limited.
  email: z.string().max(MAX_EMAIL_LENGTH).default(''),
  verificationCode: z.string().default(''),
  profileId: z.string().optional(),
  isAcknowledged: z.stringbool().default(false),
});

/**
 * Serves account deletion for a browser. The state is a signed cookie, and every submit ends in a
 * redirect, so a reload repeats nothing and no address contains the email.
 *
 * @param limitRequests The request limit that the API also counts toward.
 */
export function createDeletionPageRouter(context, limitRequests) {
  const { clock, authSecret, operator, limits } = context;
  const parseCookies = cookieParser(calculateHmac(authSecret, COOKIE_NAME));
  const parseForm = express.urlencoded({ limit: limits.jsonBodyBytes });
  const router = Router();

  function readState(request) {
    const cookie = request.signedCookies[COOKIE_NAME];
    return cookie && cookie.expiryTimeMs > clock.now().getTime() ? cookie.state : INITIAL_STATE;
  }

  function writeState(response, state) {
    const expiryTimeMs = clock.now().getTime() + STATE_LIFETIME_MS;
    response.cookie(COOKIE_NAME, { state, expiryTimeMs }, COOKIE_OPTIONS);
  }

  router
    .route(DELETION_PAGE_PATH)
    .get(limitRequests, parseCookies, async (request, response) => {
      const view = await loadDeletionView(context, readState(request));
      response.set('Cache-Control', 'no-store');
      sendPage(response, buildDeletionPage(view, { language: getPageLanguage(request), operator }));
    })
    .post(limitRequests, parseCookies, parseForm, async (request, response) => {
      const language = getPageLanguage(request);
      const { action, ...fields } = parseInput(formSchema, request.body);
      const form = { ...fields, language, ipAddress: request.ip };
      writeState(response, await FORM_ACTIONS[action](context, readState(request), form));
      response.redirect(303, `${DELETION_PAGE_PATH}?lang=${language}`);
    });

  router.use(createPageErrorHandler(context));
  return router;
}
