// Crashes and a restore, with the production entry on a cluster of this file's own.
import supertest from 'supertest';
import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';
import {prepareDatabase} from '../../dev/localDatabase.js';
import {buildInsert, buildUpdate} from '../support/entries.js';
import {createPrivateCluster} from '../support/privateCluster.js';
import {connectPushClient} from '../support/pushClient.js';
import {
  spawnServerProcess,
  startServerProcess,
} from '../support/serverProcess.js';
import {createTestAccount} from '../support/testAccount.js';

const WRITER_COUNT = 4;
const BATCH_COUNT = 30;
/** A fault starts when the writers together have had this many batches acknowledged. */
const FAULT_THRESHOLDS = [20, 60];
const RETRY_OPTIONS = {timeout: 30_000, interval: 20};

let cluster;
let database;

beforeAll(async () => {
  cluster = await createPrivateCluster();
  database = await prepareDatabase(cluster.getDatabaseUrl('smetka'));
});

afterAll(async () => {
  await database?.destroy();
  await cluster?.removeCluster();
});

const startProduction = settings =>
  startServerProcess({
    DATABASE_URL: cluster.getDatabaseUrl('smetka'),
    ...settings,
  });

async function restartCluster() {
  await cluster.crashCluster();
  await cluster.startCluster();
}

/**
 * Returns a function that sends each batch until it is acknowledged and never again, as a client does,
 * and then reports what the server holds.
 */
async function createWriter(url, {onAcknowledgement, onFailure}) {
  const account = await createTestAccount({url, database}, {isPro: true});
  const client = buildInsert('clients');
  let {cursor} = await account.syncEntries([client]);
  const initialVersion = parseInt(cursor, 10);

  return async () => {
    for (let index = 0; index < BATCH_COUNT; index++) {
      const order = buildInsert('orders', {client_id: client.payload.id});
      const entries = [
        order,
        buildInsert('receipts', {order_id: order.payload.id}),
        buildUpdate('clients', client.payload.id, {notes: String(index)}),
      ];
      ({cursor} = await vi.waitFor(
        () => account.syncEntries(entries, cursor).catch(onFailure),
        RETRY_OPTIONS,
      ));
      onAcknowledgement();
    }
    const {records} = await vi.waitFor(
      () => account.syncEntries(),
      RETRY_OPTIONS,
    );
    return {
      receiptCount: records.receipts.length,
      lastOrderNumber: Math.max(
        ...records.orders.map(order => order.order_number),
      ),
      rowWriteCount: parseInt(cursor, 10) - initialVersion,
    };
  };
}

async function expectExactlyOnceWrites(url, injectFault) {
  let acknowledgedCount = 0;
  let failureCount = 0;
  let pendingFault = Promise.resolve();
  const callbacks = {
    onAcknowledgement() {
      if (FAULT_THRESHOLDS.includes(++acknowledgedCount)) {
        pendingFault = pendingFault.then(injectFault);
      }
    },
    onFailure(error) {
      failureCount++;
      throw error;
    },
  };
  const writers = await Promise.all(
    Array.from({length: WRITER_COUNT}, () => createWriter(url, callbacks)),
  );

  const results = await Promise.all(
    writers.map(writeBatches => writeBatches()),
  );
  await pendingFault;

  expect(failureCount).toBeGreaterThan(0);
  expect(results).toEqual(
    Array(WRITER_COUNT).fill({
      receiptCount: 30,
      lastOrderNumber: 30,
      rowWriteCount: 90,
    }),
  );
}

test('applies every entry exactly once when the server process is killed', async () => {
  let production = await startProduction();
  const {url} = production;

  await expectExactlyOnceWrites(url, async () => {
    await production.stopProcess('SIGKILL');
    production = await startProduction({PORT: new URL(url).port});
  });
});

describe('when PostgreSQL crashes', () => {
  let url;
  let logMessages;

  beforeAll(async () => {
    const production = await spawnServerProcess({
      DATABASE_URL: cluster.getDatabaseUrl('smetka'),
    });
    ({url, logMessages} = production);
    return () => production.stopProcess('SIGKILL');
  });

  test('applies every entry exactly once', async () => {
    await expectExactlyOnceWrites(url, restartCluster);
  });

  test('reports 503 on /health only while it is down', async () => {
    const api = supertest(url);

    await cluster.crashCluster();
    const {status} = await api.get('/health');
    await cluster.startCluster();

    expect(status).toBe(503);
    await api.get('/health').expect(204);
  });

  test('resumes push after it restarts', async () => {
    logMessages.length = 0;
    const account = await createTestAccount({url, database});
    const events = await connectPushClient(url, account.sessionToken);

    await cluster.crashCluster();
    await expect
      .poll(() => logMessages)
      .toContain('change listener failed to reconnect');
    // The reconnect after an earlier crash can also have sent an event.
    events.length = 0;
    await cluster.startCluster();
    await expect.poll(() => events).toEqual(['sync']);
    await account.createOrder();

    await expect.poll(() => events).toEqual(['sync', 'sync']);
  });
});

test('after a restore, refuses only the cursors that are newer than the backup', async () => {
  const production = await startProduction();
  const account = await createTestAccount({url: production.url, database});
  const beforeBackup = await account.syncEntries([buildInsert('clients')]);
  await cluster.runProgram(
    'pg_dump',
    '--format=custom',
    '--file=smetka.dump',
    'smetka',
  );
  const afterBackup = await account.syncEntries([buildInsert('clients')]);
  await production.stopProcess('SIGTERM');

  await cluster.runProgram('createdb', 'restored');
  await cluster.runProgram(
    'pg_restore',
    '--single-transaction',
    '--dbname=restored',
    'smetka.dump',
  );
  await startProduction({
    DATABASE_URL: cluster.getDatabaseUrl('restored'),
    PORT: new URL(production.url).port,
  });

  // These writes take the account past the sync version of the lost commit.
  await account.syncEntries(
    [buildInsert('clients'), buildInsert('clients')],
    beforeBackup.cursor,
  );
  expect(
    await account.api
      .post('/sync')
      .send({cursor: afterBackup.cursor, entries: []}),
  ).toMatchObject({
    status: 409,
    body: {code: 'history_diverged'},
  });
});
