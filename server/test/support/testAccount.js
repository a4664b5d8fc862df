import {randomUUID} from 'node:crypto';
import {MAX_DATE, MIN_DATE} from '@smetka/domain/limits';
import supertest from 'supertest';
import {seedEntries} from '../../dev/seedEntries.js';
import {
  findOrCreateAccount,
  grantPro,
} from '../../src/accounts/accountService.js';
import {createSession} from '../../src/auth/sessions.js';
import {buildOrderEntries} from './entries.js';
import {assertSyncResponse} from './syncContract.js';

export const createTestContact = () =>
  `${randomUUID().slice(0, 13)}@smetka.test`;

/** Creates a signed-in account on `server`. `api` is a supertest agent that sends its session token. */
export async function createTestAccount(
  server,
  {isPro = false, contact = createTestContact()} = {},
) {
  const record = await findOrCreateAccount(server.database, contact);
  if (isPro) {
    await grantPro(server, record.id, MAX_DATE);
  }
  const session = await createSession(server.database, {accountId: record.id});
  const api = supertest
    .agent(server.url)
    .auth(session.sessionToken, {type: 'bearer'});

  /** Posts one sync request and returns its response body. */
  const syncEntries = async (entries = [], cursor = null) =>
    (
      await api
        .post('/sync')
        .send({cursor, entries})
        .expect(200)
        .expect(assertSyncResponse)
    ).body;

  return {
    ...session,
    id: record.id,
    contact,
    record,
    api,
    syncEntries,
    getRejectionCodes: async entries =>
      (await syncEntries(entries)).rejections.map(({code}) => code),
    signInAgain: () => createTestAccount(server, {contact}),
    grantPro: () => grantPro(server, record.id, MAX_DATE),
    expirePro: () => grantPro(server, record.id, MIN_DATE),
    /** Restores the deleted order or client `recordId`, and returns the response. */
    async restoreRecord(recordId) {
      const {deletions} = (await api.get('/deletions').expect(200)).body;
      const {id} = deletions.find(deletion => deletion.record_id === recordId);
      return api.post(`/deletions/${id}/restore`);
    },
    readRecords: async table => (await syncEntries()).records[table] ?? [],
    /** Stores what buildOrderEntries describes, and returns `{clientId, orderId, childIds}`. */
    async createOrder(description) {
      const {entries, ...ids} = buildOrderEntries(description);
      await seedEntries(server, record.id, entries);
      return ids;
    },
  };
}
