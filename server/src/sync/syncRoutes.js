import {Router} from 'express';
import {normalizeRequestIds, restoreEntryIds} from './idCase.js';
import {syncAccount} from './syncService.js';

export function createSyncRoutes(context) {
  return Router().post('/sync', async ({session, body}, response) => {
    const result = await syncAccount(
      context,
      session,
      normalizeRequestIds(body),
    );
    response.json(restoreEntryIds(result, body.entries));
  });
}
