import {Router} from 'express';
import {normalizeRequestIds, restoreEntryIds} from './idCase.js';
import {syncAccount} from './syncService.js';

export function createSyncRoutes(context) {
  return Router().post('/sync', async ({session, body}, response) => {
    const {page, ...fields} = await syncAccount(
      context,
      session,
      normalizeRequestIds(body),
    );
    response
      .type('json')
      .send(
        Buffer.from(
          page.serializeResponse(restoreEntryIds(fields, body.entries)),
        ),
      );
  });
}
