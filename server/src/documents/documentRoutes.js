import {buildDocument} from '@smetka/domain/documents/buildDocument';
import {Router} from 'express';
import {readAccountRecords} from '../database/accountTransaction.js';
import {loadDocumentInput} from './documentInput.js';
import {sendDocument} from './sendDocument.js';

export function createDocumentRoutes(context) {
  return Router().get(
    '/orders/:id/documents/:kind',
    async (request, response) => {
      const {session, params, query} = request;
      const input = await readAccountRecords(
        context,
        session.accountId,
        scope => loadDocumentInput(scope, params.id),
      );
      const model = buildDocument(params.kind, {
        ...input,
        options: {
          variants: query.variants,
          stageNumber: query.stage_number,
          amountKopecks: query.amount_kopecks,
        },
      });
      await sendDocument(request, response, {
        model,
        pdfRenderer: context.pdfRenderer,
      });
    },
  );
}
