import {pipeline} from 'node:stream/promises';
import {Router} from 'express';
import {listSessions, revokeSessions} from '../auth/sessions.js';
import {createRecordNotFoundError} from '../http/errors.js';
import {deleteAccount} from './accountDeletion.js';
import {exportAccount} from './accountExport.js';

export function createAccountRoutes(context) {
  const {database, rateLimiter} = context;
  const router = Router();

  router.get('/sessions', async ({session}, response) => {
    response.json({sessions: await listSessions(database, session)});
  });

  router.delete('/sessions/:id', async ({session, params}, response) => {
    const revokedCount = await revokeSessions(database, {
      account_id: session.accountId,
      id: params.id,
    });
    if (revokedCount === 0) {
      throw createRecordNotFoundError('sessions', params.id);
    }
    response.status(204).end();
  });

  router.get('/account/export', async ({session}, response) => {
    await rateLimiter.consumeLimit('exportsPerAccount', session.accountId);
    const {fileName, archive} = await exportAccount(context, session.accountId);
    await pipeline(archive, response.attachment(fileName));
  });

  router.delete('/account', async ({session}, response) => {
    await deleteAccount(context, session.accountId);
    response.status(204).end();
  });

  return router;
}
