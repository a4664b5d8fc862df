// Renders the whole app on the stand-ins, with the real store. The server is unreachable unless a test answers.
import {EMPTY_BUCKETS} from '@smetka/core/sync/buckets';
import {readOutbox, writeOutboxEntries} from '@smetka/core/sync/outboxStorage';
import {applyPatches} from '@smetka/core/sync/patches';
import {
  INITIAL_CHECKPOINT,
  listChangedKeys,
  replaceBuckets,
} from '@smetka/core/sync/recordStorage';
import {buildAccount} from '@smetka/domain/test/builders';
import {act, render, waitFor} from '@testing-library/react-native';
import {navigationRef} from '~routes/navigationRef';
import {createStandIns} from '../../dev/standIns/createStandIns';
import App from '../../src/App';

// FlashList mounts the rows outside the viewport from a timer.
const DEFERRED_RENDER_DELAY_MS = 100;

/** @param {Record<string, object | Function>} responses `{status, data}` by "METHOD /path", or a function of the body. */
function createHttpAdapter(responses) {
  return async ({method, url, data}) => {
    const response = responses[`${method.toUpperCase()} ${url}`];
    if (!response) {
      throw new Error(`The test has no response for ${method} ${url}`);
    }
    return {
      status: 200,
      headers: {},
      ...(typeof response === 'function'
        ? response(data && JSON.parse(data))
        : response),
    };
  };
}

/**
 * @param {object} [options]
 * @param {object | null} [options.account] Account fields, or null to start signed out.
 * @param {Record<string, object[]>} [options.records] Confirmed records by table.
 * @param {object[]} [options.outbox] Stored outbox entries.
 * @param {[string, object?]} [options.route] The route name and parameters to open.
 * @param {(adapters: object) => void} [options.prepareAdapters] Runs just before the app starts.
 */
export async function renderApp({
  account: accountFields = {},
  records,
  outbox = [],
  route,
  responses = {},
  prepareAdapters,
} = {}) {
  const adapters = {
    ...createStandIns({apiUrl: 'http://127.0.0.1'}),
    httpAdapter: createHttpAdapter(responses),
  };
  const account = buildAccount(accountFields);
  const storage = adapters.openStorage(`account-${account.id}`);
  if (accountFields) {
    const buckets = applyPatches(EMPTY_BUCKETS, [
      {records: {...records, accounts: [account]}},
    ]);
    const storageKeys = listChangedKeys(EMPTY_BUCKETS, buckets);
    await replaceBuckets(storage, buckets, storageKeys, {
      ...INITIAL_CHECKPOINT,
      downloadProgress: 1,
    });
    await writeOutboxEntries(storage, outbox);
    await adapters.credentials.writeSession({
      status: 'active',
      account_id: account.id,
      contact: account.contact,
    });
  }
  prepareAdapters?.(adapters);

  render(<App adapters={adapters} />);
  await waitFor(() => expect(adapters.splash.isVisible).toBe(false));
  await act(async () => route && navigationRef.navigate(...route));
  await act(() => jest.advanceTimersByTimeAsync(DEFERRED_RENDER_DELAY_MS));
  return {adapters, account, storage, readOutbox: () => readOutbox(storage)};
}
