import { API_RESPONSE_HEADERS } from '@hanjip/domain/apiHeaders';
import express from 'express';
import helmet from 'helmet';
import { createDeletionPageRouter } from '../features/account/deletionPageRoutes.js';
import { createSignInRouter, createSignOutRouter } from '../features/auth/authRoutes.js';
import { createLegalPageRouter } from '../features/legal/legalRoutes.js';
import {
  createAppAssociationRouter,
  createInvitePageRouter,
} from '../features/links/linkRoutes.js';
import { createProfileRouter } from '../features/profile/profileRoutes.js';
import { trackWriteOrigin } from '../realtime/writeOrigin.js';
import { ApiError } from './ApiError.js';
import { createAppVersionCheck } from './appVersionCheck.js';
import { createAuthentication, requireProfile } from './authentication.js';
import { createErrorHandler } from './errorHandler.js';
import { FEATURE_ROUTERS } from './featureRouters.js';
import { requireMembership } from './permissions.js';
import { createRequestLimit } from './rateLimits.js';

function markApiResponse(request, response, next) {
  response.set(API_RESPONSE_HEADERS);
  next();
}

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** The body parsers read a whole body before they refuse it. This refuses on the header alone. */
function createBodySizeLimit({ limits }) {
  return (request, response, next) => {
    if (Number(request.get('Content-Length')) > limits.requestBodyBytes) {
      throw new ApiError('payload_too_large');
    }
    next();
  };
}

/** Each check applies to every router that is mounted after it. */
function createApiRouter(context) {
  const router = express.Router();
  router.use(disableCaching);
  router.use(createBodySizeLimit(context));
  router.use(express.json({ limit: context.limits.jsonBodyBytes }));
  router.use(createSignInRouter(context));

  router.use('{/spaces/:spaceId}', createAuthentication(context));
  router.use(trackWriteOrigin);
  router.use(createSignOutRouter(context));
  router.use(createProfileRouter(context));

  router.use(requireProfile);
  router.use('/spaces/:spaceId', requireMembership);
  router.use(FEATURE_ROUTERS.map((createRouter) => createRouter(context)));
  return router;
}

export function createApp(context, trustProxy) {
  const app = express();
  const limitRequests = createRequestLimit(context);
  app.set('trust proxy', trustProxy);
  app.set('etag', false);
  app.use(helmet());
  app.use('/api', markApiResponse, createAppVersionCheck(context));
  app.get(['/health', '/api/health'], async (request, response) => {
    await context.pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });
  app.use('/api', limitRequests, createApiRouter(context));
  app.use(createInvitePageRouter(context, limitRequests));
  app.use(createLegalPageRouter(context, limitRequests));
  app.use(createDeletionPageRouter(context, limitRequests));
  app.use(createAppAssociationRouter(context));
  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use(createErrorHandler(context));
  return app;
}
