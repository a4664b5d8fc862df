// No input makes the server answer 5xx. FUZZ_RUN_COUNT and FUZZ_SEED select a longer or different run.
import {TABLE_NAMES} from '@smetka/domain/tables';
import fc from 'fast-check';
import {beforeAll, expect, test} from 'vitest';
import {RECORD_SCHEMAS} from '../../src/http/apiContract.js';
import {createPopulatedAccount} from '../support/accountData.js';
import {buildInsert, buildUpdate, getParentFields} from '../support/entries.js';
import {UNREACHABLE_RATE_LIMITS} from '../support/rateLimits.js';
import {useTestServer} from '../support/useTestServer.js';
import {createTextArbitrary, createValueArbitrary} from './arbitraries.js';
import {OPERATIONS, sendOperation} from './operations.js';

fc.configureGlobal({
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 20),
  seed: Number(process.env.FUZZ_SEED ?? 1),
});

const MALFORMED_HEADERS = [
  {},
  {'Content-Type': 'application/json'},
  {'Content-Type': 'application/json; charset=koi8-r'},
  {'Content-Type': 'application/x-www-form-urlencoded'},
  {'Content-Type': 'multipart/form-data'},
  {'Content-Type': ';;='},
  {'Content-Type': ''},
  {'Content-Encoding': 'gzip'},
  {'Accept-Language': '*;q=x,,'},
  {Cookie: 'refresh_token=%E0%A4'},
];
const RAW_BODIES = [
  '',
  'null',
  '[]',
  '{"entries":',
  '{"__proto__":{"a":1}}',
  'a[b][c]=1&a=2',
];

const server = useTestServer({rateLimits: UNREACHABLE_RATE_LIMITS});
let readOnlyAccount;

beforeAll(async () => {
  readOnlyAccount = await createPopulatedAccount(server);
});

/** Returns an arbitrary of the parts to replace in the valid `request`. */
function createMutationArbitrary(
  {parameters, bodySchema, contentType, method},
  request,
) {
  const mutations = parameters.map(({name, in: location, schema}) => {
    const part = location === 'path' ? 'params' : 'query';
    return createTextArbitrary(schema).map(text => ({
      [part]: {...request[part], [name]: text},
    }));
  });
  for (const [name, schema] of Object.entries(bodySchema?.properties ?? {})) {
    const createArbitrary =
      contentType === 'application/json'
        ? createValueArbitrary
        : createTextArbitrary;
    mutations.push(
      createArbitrary(schema).map(value => ({
        body: {...request.body, [name]: value},
      })),
    );
  }
  if (Buffer.isBuffer(request.body)) {
    mutations.push(
      fc
        .tuple(fc.nat(request.body.length), fc.uint8Array())
        .map(([length, tail]) => ({
          body: Buffer.concat([request.body.subarray(0, length), tail]),
        })),
    );
  }
  const rawRequest = fc.record({
    headers: fc.constantFrom(...MALFORMED_HEADERS),
    body:
      method === 'head'
        ? fc.constant(undefined)
        : fc.constantFrom(undefined, ...RAW_BODIES),
  });
  return fc.oneof(rawRequest, ...mutations);
}

test.each(OPERATIONS)(
  '$operationId answers every request with a status below 500',
  async operation => {
    const caller =
      operation.method === 'get'
        ? readOnlyAccount
        : await createPopulatedAccount(server);
    const request = await operation.buildRequest({
      server,
      caller,
      owner: caller,
    });

    await fc.assert(
      fc.asyncProperty(
        createMutationArbitrary(operation, request),
        async mutation => {
          const {status} = await sendOperation(server, operation, {
            ...request,
            ...mutation,
            sessionToken: caller.sessionToken,
          });

          expect(status).toBeLessThan(500);
        },
      ),
    );
  },
);

test.each(TABLE_NAMES)(
  'sync acknowledges or rejects every entry for %s',
  async table => {
    const account = await createPopulatedAccount(server);
    const parentFields = getParentFields(table, account.ids);
    const fields = fc.oneof(
      ...Object.entries(RECORD_SCHEMAS[table].properties).map(
        ([name, schema]) => fc.record({[name]: createValueArbitrary(schema)}),
      ),
    );
    const entry = fc.oneof(
      fields.map(values => buildInsert(table, {...parentFields, ...values})),
      fields.map(values => buildUpdate(table, account.ids[table], values)),
    );
    let cursor = null;

    await fc.assert(
      fc.asyncProperty(
        fc.array(entry, {minLength: 1, maxLength: 50, size: 'max'}),
        async entries => {
          const response = await account.syncEntries(entries, cursor);
          cursor = response.cursor;

          expect(
            response.acknowledged_ids.length + response.rejections.length,
          ).toBe(entries.length);
        },
      ),
    );
  },
);
