import {Router} from 'express';
import {ApiError} from './errors.js';

export function createHealthRoutes({database}) {
  return Router().get('/health', async (_request, response) => {
    await database.raw('SELECT 1').catch(cause => {
      throw new ApiError(
        503,
        'database_unavailable',
        'The database does not answer',
        {cause},
      );
    });
    response.status(204).end();
  });
}
