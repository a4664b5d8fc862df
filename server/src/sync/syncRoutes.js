import {Router} from 'express';
import {syncAccount} from './syncService.js';

export function createSyncRoutes(context) {
  return Router().post('/sync', async (request, response) => {
    response.json(await syncAccount(context, request.session, request.body));
  });
}
