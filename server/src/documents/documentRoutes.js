import {getDateInTimeZone} from '@smetka/domain/dates';
import {buildDocument} from '@smetka/domain/documents/buildDocument';
import {Router} from 'express';
import {LRUCache} from 'lru-cache';
import {readAccountRecords} from '../database/accountTransaction.js';
import {hashContent} from './contentHash.js';
import {loadDocumentInput} from './documentInput.js';
import {sendDocument, sendPdf} from './sendDocument.js';

const MAX_REVISION_COUNT = 2000;

export function createDocumentRoutes(context) {
  const {pdfRenderer} = context;
  const documentsByRevision = new LRUCache({max: MAX_REVISION_COUNT});

  /** A document prints its date and Pro ends with a day, so a PDF is current only on the day of its request. */
  function findCurrentPdf(revision) {
    const {key, today, timeZone} = documentsByRevision.get(revision) ?? {};
    const isCurrent = key && today === getDateInTimeZone(Date.now(), timeZone);
    return {key, pdf: isCurrent && pdfRenderer.findPdf(key)};
  }

  return Router().get(
    '/orders/:id/documents/:kind',
    async (request, response) => {
      const {session, params, query} = request;
      const options = {variants: query.variants, number: query.number};
      // Every write to the account's records or plan, by any process, has a new commit id.
      const getRevision = ({last_commit_id}) =>
        hashContent([session.accountId, last_commit_id, params, options]);
      const {key, pdf} = findCurrentPdf(getRevision(session.syncState));
      if (pdf) {
        await sendPdf(request, response, key, () => pdf);
        return;
      }
      const input = await readAccountRecords(
        context,
        session.accountId,
        scope => loadDocumentInput(scope, params.id),
      );
      const model = buildDocument(params.kind, {...input, options});
      documentsByRevision.set(getRevision(input.account), {
        key: await sendDocument(request, response, {model, pdfRenderer}),
        today: input.today,
        timeZone: input.account.time_zone,
      });
    },
  );
}
