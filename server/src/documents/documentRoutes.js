import {buildDocument} from '@smetka/domain/documents/buildDocument';
import {Router} from 'express';
import {LRUCache} from 'lru-cache';
import {getAccountToday} from '../accounts/accountService.js';
import {readAccountRecords} from '../database/accountTransaction.js';
import {hashContent} from './contentHash.js';
import {loadDocumentInput} from './documentInput.js';
import {sendDocument, sendPdf} from './sendDocument.js';

const MAX_REVISION_COUNT = 2000;

/**
 * Equal revisions give equal documents: every write to the account's records or plan, by any process,
 * sets a new `last_commit_id`, and the date covers a document's own date and the end of Pro.
 */
function getRevision(account, today, documentRequest) {
  return hashContent([
    account.id,
    account.last_commit_id,
    today,
    documentRequest,
  ]);
}

export function createDocumentRoutes(context) {
  const {database, pdfRenderer} = context;
  const documentKeysByRevision = new LRUCache({max: MAX_REVISION_COUNT});

  async function findDocumentKey(accountId, documentRequest) {
    const account = await database('accounts')
      .where({id: accountId})
      .first('id', 'last_commit_id', 'time_zone');
    return (
      account &&
      documentKeysByRevision.get(
        getRevision(account, getAccountToday(account), documentRequest),
      )
    );
  }

  return Router().get(
    '/orders/:id/documents/:kind',
    async (request, response) => {
      const {session, params, query} = request;
      const options = {variants: query.variants, number: query.number};
      const documentRequest = {...params, options};
      const key = await findDocumentKey(session.accountId, documentRequest);
      const cachedPdf = key && pdfRenderer.findPdf(key);
      if (cachedPdf) {
        await sendPdf(request, response, key, () => cachedPdf);
        return;
      }
      const input = await readAccountRecords(
        context,
        session.accountId,
        scope => loadDocumentInput(scope, params.id),
      );
      const model = buildDocument(params.kind, {...input, options});
      documentKeysByRevision.set(
        getRevision(input.account, input.today, documentRequest),
        await sendDocument(request, response, {model, pdfRenderer}),
      );
    },
  );
}
