import { Router } from 'express';
import { getHome } from './homeService.js';

export function createHomeRouter(context) {
  const router = Router();

  router.get('/home', async (request, response) => {
    response.json(await getHome(context, request.profile.id));
  });

  return router;
}
