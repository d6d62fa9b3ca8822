import { normalizeInviteCode } from '@hanjip/domain/inviteCodes';
import { Router } from 'express';
import { ApiError } from '../../http/ApiError.js';
import { createErrorHandler } from '../../http/errorHandler.js';
import { getPageLanguage, sendPage } from '../../pages/layout.js';
import { getInvitedSpace } from '../invites/joinService.js';
import { buildInviteErrorPage, buildInvitePage } from './invitePage.js';

/** The address contains the code. Helmet's Referrer-Policy keeps it from the stores. */
function disableCachingAndIndexing(request, response, next) {
  response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex, nofollow' });
  next();
}

function sendErrorPage(request, response, { code }) {
  sendPage(response, buildInviteErrorPage({ language: getPageLanguage(request), errorCode: code }));
}

/** @param limitRequests The request limit that the API also counts toward. */
export function createInvitePageRouter(context, limitRequests) {
  const router = Router();
  router.use('/join', disableCachingAndIndexing, limitRequests);

  router.get('/join/:inviteCode', async (request, response) => {
    const inviteCode = normalizeInviteCode(request.params.inviteCode);
    const space = await getInvitedSpace(context, request.ip, inviteCode);
    const language = getPageLanguage(request);
    sendPage(
      response,
      buildInvitePage({ ...space, language, inviteCode, appLinks: context.appLinks }),
    );
  });

  router.use(
    '/join',
    createErrorHandler(context, { sendError: sendErrorPage, loggedPath: '/join' }),
  );
  return router;
}

/** Serves the files with which iOS and Android verify that the app may open invite links. */
export function createAppAssociationRouter({ appLinks }) {
  const { iosAppId, androidPackage, androidCertificateFingerprints } = appLinks;
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (request, response) => {
    if (!iosAppId) throw new ApiError('not_found');
    const details = [{ appIDs: [iosAppId], components: [{ '/': '/join/*' }] }];
    response.json({ applinks: { details } });
  });

  router.get('/.well-known/assetlinks.json', (request, response) => {
    if (!androidPackage) throw new ApiError('not_found');
    const target = {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: androidCertificateFingerprints,
    };
    response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
  });

  return router;
}
