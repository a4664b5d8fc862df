// An approval records the contract's details on the link, and the link's holder must not receive them.
import {buildAcceptedApprovalFields} from '@smetka/domain/agreedEstimate';
import supertest from 'supertest';
import {expect, test} from 'vitest';
import {createSharedOrder, getFingerprint} from '../support/documents.js';
import {buildUpdate} from '../support/entries.js';
import {extractPdfText} from '../support/pdf.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();

const ORDER_DESCRIPTION = {
  account: {contract_terms: 'PRIVATE terms'},
  client: {details: 'PRIVATE passport', legal_address: 'PRIVATE address'},
  work_lines: [{}],
};

async function createApprovedLink() {
  const shared = await createSharedOrder(
    server,
    {kind: 'estimate', is_approval_requested: true},
    ORDER_DESCRIPTION,
  );
  const fingerprint = getFingerprint(await shared.getShared());
  await supertest(shared.link.url)
    .post('/approval')
    .type('form')
    .send({variant: 1, name: 'Анна', fingerprint})
    .expect(303);
  return shared;
}

async function readPublicText({getShared}) {
  const page = await getShared().expect(200);
  const pdf = await getShared('/pdf').expect(200);
  return page.text + (await extractPdfText(pdf.body));
}

test('a report link omits the client’s details', async () => {
  const shared = await createSharedOrder(
    server,
    {kind: 'report'},
    ORDER_DESCRIPTION,
  );

  expect(await readPublicText(shared)).not.toContain('PRIVATE');
});

test('an approved estimate link omits the recorded details', async () => {
  expect(await readPublicText(await createApprovedLink())).not.toContain(
    'PRIVATE',
  );
});

test('the contract keeps the terms from the time of the approval', async () => {
  const {account, orderId, getDocument} = await createApprovedLink();
  const [{approval}] = await account.readRecords('share_links');
  await account.syncEntries([
    buildUpdate(
      'orders',
      orderId,
      buildAcceptedApprovalFields(approval, {agreed_estimate: null}),
    ),
    buildUpdate('accounts', account.id, {contract_terms: 'New terms'}),
  ]);

  const {body} = await getDocument('contract').expect(200);

  expect(await extractPdfText(body)).toContain('PRIVATE terms');
});
