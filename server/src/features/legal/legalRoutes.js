import { Router } from 'express';
import { createPageErrorHandler } from '../../pages/errorPage.js';
import { getPageLanguage, sendPage } from '../../pages/layout.js';
import { buildLegalPage } from './legalPage.js';

// Change updatedDate together with a document's text.
const LEGAL_DOCUMENTS = [
  { path: '/privacy', textKey: 'privacyPage', updatedDate: '2027-01-11' },
  { path: '/terms', textKey: 'termsPage', updatedDate: '2027-01-11' },
];

/** @param limitRequests The request limit that the API also counts toward. */
export function createLegalPageRouter(context, limitRequests) {
  const { operator } = context;
  const router = Router();
  for (const legalDocument of LEGAL_DOCUMENTS) {
    router.get(legalDocument.path, limitRequests, (request, response) => {
      const language = getPageLanguage(request);
      sendPage(response, buildLegalPage(legalDocument, { language, operator }));
    });
  }
  router.use(createPageErrorHandler(context));
  return router;
}

export function createOperatorRouter({ operator }) {
  return Router().get('/operator', (request, response) => {
    response.json(operator);
  });
}
