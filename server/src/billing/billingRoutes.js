import {Router} from 'express';
import {sendDocument} from '../documents/sendDocument.js';
import {describeOffer} from './billingOffer.js';
import {issueInvoice, listInvoices, requireInvoice} from './invoiceService.js';
import {buildInvoiceModel, describeInvoice} from './invoiceViews.js';

export function createBillingRoutes(context) {
  const {config, database, pdfRenderer} = context;
  const router = Router();

  router.get('/billing/plans', (_request, response) => {
    response.json(describeOffer(config));
  });

  router.get('/billing/invoices', async ({session}, response) => {
    const invoices = await listInvoices(database, session.accountId);
    response.json({
      invoices: invoices.map(invoice => describeInvoice(invoice, config)),
    });
  });

  router.post('/billing/invoices', async ({session, body}, response) => {
    const invoice = await issueInvoice(context, session.accountId, body);
    response.json(describeInvoice(invoice, config));
  });

  router.get('/billing/invoices/:id/pdf', async (request, response) => {
    const invoice = await requireInvoice(database, {
      id: request.params.id,
      account_id: request.session.accountId,
    });
    await sendDocument(request, response, {
      model: buildInvoiceModel(invoice, config),
      pdfRenderer,
    });
  });

  return router;
}
