// No operation and no sync entry can read or change the data of another account.
import {TABLES, TABLE_NAMES} from '@smetka/domain/tables';
import {SAMPLE_FIELDS} from '@smetka/domain/test/builders';
import {afterEach, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {
  createPopulatedAccount,
  readAccountRows,
} from '../support/accountData.js';
import {
  INSERTABLE_TABLES,
  buildDelete,
  buildInsert,
  buildUpdate,
  getParentFields,
} from '../support/entries.js';
import {listStoredKeys} from '../support/media.js';
import {useTestServer} from '../support/useTestServer.js';
import {
  CASES_BY_OPERATION_ID,
  OPERATIONS,
  sendOperation,
} from './operations.js';

const server = useTestServer();
let owner;
let otherAccount;
let expectedOwnerData;

const getOperationIds = operations =>
  operations.map(({operationId}) => operationId).sort();

const readOwnerData = async () => ({
  rows: await readAccountRows(server, owner.id),
  fileKeys: await listStoredKeys(server, owner),
});

/** Returns the owner's identifiers that `responseText` holds although `request` did not. */
function findLeakedValues(responseText, request) {
  return [...Object.values(owner.ids), owner.contact, owner.linkToken].filter(
    value =>
      responseText.includes(value) && !JSON.stringify(request).includes(value),
  );
}

beforeAll(async () => {
  owner = await createPopulatedAccount(server);
  otherAccount = await createPopulatedAccount(server);
});

beforeEach(async () => {
  expectedOwnerData = await readOwnerData();
});

afterEach(async () => {
  expect(await readOwnerData()).toEqual(expectedOwnerData);
});

test('every operation has a case in operations.js', () => {
  expect(Object.keys(CASES_BY_OPERATION_ID).sort()).toEqual(
    getOperationIds(OPERATIONS),
  );
});

test('every operation with an id in its path expects 404 for a foreign one', () => {
  const operations = OPERATIONS.filter(
    ({path, foreignStatus}) => /id}/.test(path) && foreignStatus !== 404,
  );

  expect(getOperationIds(operations)).toEqual([]);
});

test('only health, legal, sign-in and link operations are public', () => {
  const prefixes = OPERATIONS.filter(({isPublic}) => isPublic).map(
    ({path}) => path.split('/')[1],
  );

  expect([...new Set(prefixes)]).toEqual(['health', 'legal', 'auth', 'share']);
});

test.each(OPERATIONS.filter(({isPublic}) => !isPublic))(
  '$operationId refuses a missing or unknown token',
  async operation => {
    const request = await operation.buildRequest({
      server,
      caller: owner,
      owner,
    });

    await sendOperation(server, operation, request).expect(401);
    await sendOperation(server, operation, {
      ...request,
      sessionToken: 'unknown',
    }).expect(401);
  },
);

test.each(OPERATIONS)(
  '$operationId reaches only the data of the caller',
  async operation => {
    const caller =
      operation.method === 'get'
        ? otherAccount
        : await createPopulatedAccount(server);
    const buildRequest = async account => ({
      ...(await operation.buildRequest({server, caller, owner: account})),
      sessionToken: caller.sessionToken,
    });

    if (operation.foreignStatus) {
      const foreignRequest = await buildRequest(owner);
      const {body} = await sendOperation(
        server,
        operation,
        foreignRequest,
      ).expect(operation.foreignStatus);
      expect(findLeakedValues(body.toString(), foreignRequest)).toEqual([]);
    }

    const ownRequest = await buildRequest(caller);
    const {status, body} = await sendOperation(server, operation, ownRequest);
    expect(status).toBeLessThan(400);
    expect(findLeakedValues(body.toString(), ownRequest)).toEqual([]);
  },
);

describe('a sync entry', () => {
  test.each(TABLE_NAMES)(
    'cannot update, delete or read a foreign record of %s',
    async table => {
      const entries = [
        buildUpdate(table, owner.ids[table], SAMPLE_FIELDS[table]),
        buildDelete(table, owner.ids[table]),
      ];

      const response = await otherAccount.syncEntries(entries);

      expect(response.rejections).toHaveLength(2);
      expect(findLeakedValues(JSON.stringify(response.records), {})).toEqual(
        [],
      );
    },
  );

  test.each(INSERTABLE_TABLES.filter(table => TABLES[table].parent))(
    'cannot insert into %s under a foreign parent',
    async table => {
      const {rejections} = await otherAccount.syncEntries([
        buildInsert(table, getParentFields(table, owner.ids)),
      ]);

      expect(rejections).toMatchObject([
        {status: 404, code: 'parent_not_found'},
      ]);
    },
  );

  test('cannot move an order to a foreign client', async () => {
    const {rejections} = await otherAccount.syncEntries([
      buildUpdate('orders', otherAccount.ids.orders, {
        client_id: owner.ids.clients,
      }),
    ]);

    expect(rejections).toMatchObject([{status: 404, code: 'parent_not_found'}]);
  });

  test('inserts and deletes a separate record when it reuses a foreign id', async () => {
    const caller = await createPopulatedAccount(server);
    const entries = INSERTABLE_TABLES.flatMap(table => [
      buildInsert(table, {
        id: owner.ids[table],
        ...getParentFields(table, caller.ids),
      }),
      buildDelete(table, owner.ids[table]),
    ]);

    expect((await caller.syncEntries(entries)).rejections).toEqual([]);
  });
});
