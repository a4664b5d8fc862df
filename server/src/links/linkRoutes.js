import {Router} from 'express';
import {findOrCreateLink, revokeLink} from './linkService.js';

export function createLinkRoutes(context) {
  const router = Router();

  router.post('/links', async ({session, body}, response) => {
    const link = await findOrCreateLink(context, session.accountId, body);
    response.json({
      ...link,
      url: new URL(`/share/${link.token}`, context.config.PUBLIC_URL).href,
    });
  });

  router.delete('/links/:id', async ({session, params}, response) => {
    await revokeLink(context, session.accountId, params.id);
    response.status(204).end();
  });

  return router;
}
