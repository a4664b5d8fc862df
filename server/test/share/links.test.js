import {expect, test} from 'vitest';
import {createSharedOrder} from '../support/documents.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();

const postReportLink = (account, orderId) =>
  account.api.post('/links').send({order_id: orderId, kind: 'report'});

test('a link has a 32-character token in its URL', async () => {
  const {link} = await createSharedOrder(server, {kind: 'report'});

  expect(link.token).toHaveLength(32);
  expect(link.url).toBe(`${server.url}/share/${link.token}`);
});

test('a repeated request returns the same link', async () => {
  const {account, orderId, link} = await createSharedOrder(server, {
    kind: 'report',
  });

  expect((await postReportLink(account, orderId)).body).toEqual(link);
});

test('a request after revocation returns a new token', async () => {
  const {account, orderId, link} = await createSharedOrder(server, {
    kind: 'report',
  });
  await account.api.delete(`/links/${link.id}`).expect(204);

  const {body} = await postReportLink(account, orderId).expect(200);

  expect(body.token).not.toBe(link.token);
});

test('a revocation reaches devices through sync', async () => {
  const {account, link} = await createSharedOrder(server, {kind: 'report'});
  const {cursor} = await account.syncEntries();
  await account.api.delete(`/links/${link.id}`);

  const {records} = await account.syncEntries([], cursor);

  expect(records.share_links).toMatchObject([{id: link.id, revoked: true}]);
});

test('a free account cannot create a link', async () => {
  const account = await createTestAccount(server);
  const {orderId} = await account.createOrder();

  expect(await postReportLink(account, orderId)).toMatchObject({
    status: 403,
    body: {code: 'pro_required'},
  });
});

test('another account cannot create a link to the order', async () => {
  const {orderId} = await createSharedOrder(server, {kind: 'report'});
  const otherAccount = await createTestAccount(server, {isPro: true});

  expect((await postReportLink(otherAccount, orderId)).status).toBe(404);
});

test('another account cannot revoke a link', async () => {
  const {link, getShared} = await createSharedOrder(server, {kind: 'report'});
  const otherAccount = await createTestAccount(server, {isPro: true});

  await otherAccount.api.delete(`/links/${link.id}`).expect(404);

  expect((await getShared()).status).toBe(200);
});

test('a link with several variants still serves its PDF after a downgrade', async () => {
  const {account, getShared} = await createSharedOrder(
    server,
    {kind: 'estimate', variants: [1, 2]},
    {work_lines: [{}, {variant: 2}]},
  );
  await server
    .database('accounts')
    .where({id: account.id})
    .update({plan: 'free'});

  expect((await getShared('/pdf')).status).toBe(200);
});
