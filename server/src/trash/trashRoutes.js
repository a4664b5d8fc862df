import {Router} from 'express';
import {
  changeAccountRecords,
  readAccountRecords,
} from '../database/accountTransaction.js';
import {listDeletions} from './deletions.js';
import {restoreDeletion} from './restoreDeletion.js';

export function createTrashRoutes(context) {
  const router = Router();

  router.get('/deletions', async ({session}, response) => {
    response.json({
      deletions: await readAccountRecords(
        context,
        session.accountId,
        listDeletions,
      ),
    });
  });

  router.post('/deletions/:id/restore', async ({session, params}, response) => {
    await changeAccountRecords(context, session.accountId, scope =>
      restoreDeletion(scope, params.id),
    );
    response.status(204).end();
  });

  return router;
}
