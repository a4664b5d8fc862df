import {describe, expect, test} from 'vitest';
import {confirmInvoice} from '../../src/billing/invoiceService.js';
import {decodePdfQrCode, extractPdfText} from '../support/pdf.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer({
  settings: {
    PRO_MONTH_PRICE_KOPECKS: '59000',
    PRO_YEAR_PRICE_KOPECKS: '490000',
  },
});

const postInvoice = (account, fields) =>
  account.api.post('/billing/invoices').send({period: 'month', ...fields});
const createInvoice = async (account, fields) =>
  (await postInvoice(account, fields).expect(200)).body;
const listInvoices = async account =>
  (await account.api.get('/billing/invoices').expect(200)).body.invoices;

async function downloadPdf(account, invoice) {
  const {body} = await account.api
    .get(`/billing/invoices/${invoice.id}/pdf`)
    .responseType('blob')
    .expect(200);
  return body;
}

test('lists the configured prices', async () => {
  const account = await createTestAccount(server);

  const {body} = await account.api.get('/billing/plans').expect(200);

  expect(body).toMatchObject({
    plans: [
      {period: 'month', month_count: 1, price_kopecks: 59_000},
      {period: 'year', month_count: 12, price_kopecks: 490_000},
    ],
    is_purchase_available: true,
  });
});

describe('issuing an invoice', () => {
  test('returns a pending invoice at the price of the period', async () => {
    const account = await createTestAccount(server);

    expect(await createInvoice(account, {period: 'year'})).toMatchObject({
      status: 'pending',
      amount_kopecks: 490_000,
      payer: {name: account.contact},
    });
  });

  test('puts the bank account, amount and number in the QR payload', async () => {
    const {number, payment} = await createInvoice(
      await createTestAccount(server),
    );

    expect(payment.qr_payload.split('|')).toEqual(
      expect.arrayContaining([
        'PersonalAcc=40702810900000002851',
        'Sum=59000',
        expect.stringMatching(`^Purpose=.*№ ${number}\\b`),
      ]),
    );
  });

  test('does not grant Pro', async () => {
    const account = await createTestAccount(server);

    await createInvoice(account);

    expect(await account.readRecords('accounts')).toMatchObject([
      {plan: 'free'},
    ]);
  });

  test('creates one invoice for concurrent identical requests', async () => {
    const account = await createTestAccount(server);

    await Promise.all([
      createInvoice(account),
      createInvoice(account),
      createInvoice(account),
    ]);

    expect(await listInvoices(account)).toHaveLength(1);
  });

  test('creates a new invoice after the previous one is paid', async () => {
    const account = await createTestAccount(server);
    await confirmInvoice(server, (await createInvoice(account)).number);

    await createInvoice(account);

    expect(await listInvoices(account)).toMatchObject([
      {status: 'pending'},
      {status: 'paid', payment: null},
    ]);
  });

  test.each([
    [{period: 'week'}, 'invalid_request'],
    [{amount_kopecks: 1}, 'invalid_request'],
    [{payer: {name: 'ООО «Вектор»', inn: '7827004536'}}, 'inn_invalid'],
    [{payer: {name: 'a\u0000b'}}, 'invalid_value'],
  ])('refuses %j with %s', async (fields, expectedCode) => {
    const {body} = await postInvoice(
      await createTestAccount(server),
      fields,
    ).expect(400);

    expect(body.code).toBe(expectedCode);
  });

  test('refuses the eleventh invoice of a day', async () => {
    const account = await createTestAccount(server);
    for (let index = 0; index < 10; index++) {
      await createInvoice(account, {payer: {name: `Плательщик ${index}`}});
    }

    const {body} = await postInvoice(account).expect(429);

    expect(body.code).toBe('invoice_limit_reached');
  });
});

describe('the PDF', () => {
  test('names the operator, the payer and the amount', async () => {
    const account = await createTestAccount(server);
    const invoice = await createInvoice(account, {
      payer: {name: 'ИП Ёлкин', inn: '123456789047'},
    });

    expect(await extractPdfText(await downloadPdf(account, invoice))).toMatch(
      /ООО «Сметка».*ИП Ёлкин.*123456789047.*590,00.*40702810900000002851/,
    );
  });

  test('has a scannable QR code', async () => {
    const account = await createTestAccount(server);
    const invoice = await createInvoice(account);

    expect(await decodePdfQrCode(await downloadPdf(account, invoice))).toBe(
      invoice.payment.qr_payload,
    );
  });

  test('requests no payment once the invoice is paid', async () => {
    const account = await createTestAccount(server);
    const invoice = await createInvoice(account);
    await confirmInvoice(server, invoice.number);

    const text = await extractPdfText(await downloadPdf(account, invoice));

    expect(text).toContain('Счёт оплачен');
    expect(text).not.toContain('40702810900000002851');
  });
});

describe("without the operator's bank details", () => {
  const unconfiguredServer = useTestServer({
    settings: {OPERATOR_BANK_ACCOUNT: ''},
  });

  test('reports that Pro cannot be bought', async () => {
    const account = await createTestAccount(unconfiguredServer);

    expect(
      (await account.api.get('/billing/plans')).body.is_purchase_available,
    ).toBe(false);
  });

  test('refuses to issue an invoice', async () => {
    const {body} = await postInvoice(
      await createTestAccount(unconfiguredServer),
    ).expect(409);

    expect(body.code).toBe('billing_unavailable');
  });
});
