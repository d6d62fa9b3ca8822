import { Router } from 'express';
import { archiveSpace, unarchiveSpace } from './archiveService.js';
import { getHome } from './homeService.js';

export function createHomeRouter(context) {
  const router = Router();

  router.get('/home', async (request, response) => {
    response.json(await getHome(context, request.profile.id));
  });

  router.put('/spaces/:spaceId/archive', async (request, response) => {
    await archiveSpace(context, request.membership);
    response.status(204).end();
  });

  router.delete('/spaces/:spaceId/archive', async (request, response) => {
    await unarchiveSpace(context, request.membership);
    response.status(204).end();
  });

  return router;
}
