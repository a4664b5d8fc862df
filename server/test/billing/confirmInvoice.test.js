import {expect, test} from 'vitest';
import {grantPro, hasProPlan} from '../../src/accounts/accountService.js';
import {confirmInvoice} from '../../src/billing/invoiceService.js';
import {connectPushClient} from '../support/pushClient.js';
import {runServerScript} from '../support/serverProcess.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();

const runConfirmCommand = argument =>
  runServerScript(server, 'src/commands/confirmInvoice.js', String(argument));

async function createAccountWithInvoice({proUntil} = {}) {
  const account = await createTestAccount(server);
  if (proUntil) {
    await grantPro(server, account.id, proUntil);
  }
  const {body: invoice} = await account.api
    .post('/billing/invoices')
    .send({period: 'month'})
    .expect(200);
  return {account, invoice};
}

test('delivers Pro in the next incremental sync', async () => {
  const {account, invoice} = await createAccountWithInvoice();
  const {cursor} = await account.syncEntries();

  await runConfirmCommand(invoice.number);

  const {records} = await account.syncEntries([], cursor);
  expect(hasProPlan(records.accounts[0])).toBe(true);
});

test('tells an open client to sync', async () => {
  const {account, invoice} = await createAccountWithInvoice();
  const events = await connectPushClient(server.url, account.sessionToken);

  await runConfirmCommand(invoice.number);

  await expect.poll(() => events).toEqual(['sync']);
});

test('prints the account and its new end date', async () => {
  const {account, invoice} = await createAccountWithInvoice({
    proUntil: '2090-06-01',
  });

  const {output} = await runConfirmCommand(invoice.number);

  expect(output).toContain(`${account.contact} has Pro until 2090-07-01`);
});

test('says that a second confirmation changed nothing', async () => {
  const {invoice} = await createAccountWithInvoice();
  await confirmInvoice(server, invoice.number);

  expect((await runConfirmCommand(invoice.number)).output).toContain(
    'already confirmed',
  );
});

test('extends Pro once under concurrent confirmations', async () => {
  const {account, invoice} = await createAccountWithInvoice({
    proUntil: '2090-06-01',
  });

  await Promise.all(
    Array.from({length: 5}, () => confirmInvoice(server, invoice.number)),
  );

  expect(await account.readRecords('accounts')).toMatchObject([
    {pro_until: '2090-07-01'},
  ]);
});

test('adds both periods when two invoices are confirmed concurrently', async () => {
  const {account, invoice} = await createAccountWithInvoice({
    proUntil: '2090-06-01',
  });
  const {body: yearInvoice} = await account.api
    .post('/billing/invoices')
    .send({period: 'year'});

  await Promise.all(
    [invoice, yearInvoice].map(({number}) => confirmInvoice(server, number)),
  );

  expect(await account.readRecords('accounts')).toMatchObject([
    {pro_until: '2091-07-01'},
  ]);
});

test.each([
  [999_999, 'Invoice 999999 does not exist'],
  ['abc', 'Usage:'],
])('fails for the argument %s', async (argument, expectedText) => {
  expect(await runConfirmCommand(argument)).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining(expectedText),
  });
});
