import {MINUTE_MS} from '@smetka/domain/dates';
import {expect, onTestFinished, test, vi} from 'vitest';
import {FakeFiles} from '../../../../dev/standIns/FakeFiles.js';
import {createSessionApiClient} from '../../src/services/sessionApiClient.js';
import {FakeServer, buildResponse} from './FakeServer.js';

const FILE_OPTIONS = {url: '/photos/1', path: 'account/photos/1.jpg'};

function createApi({fetch, isOpen = () => true} = {}) {
  const server = new FakeServer();
  const onExpired = vi.fn();
  const files = new FakeFiles({fetch});
  const api = createSessionApiClient(
    {apiUrl: '', httpAdapter: server.sendRequest, files},
    {refreshToken: 'refresh-token', onExpired, isOpen},
  );
  const refusedHeaders = [];
  server.handlers['/echo'] = ({headers: {Authorization: header}}) =>
    refusedHeaders.includes(header)
      ? buildResponse({code: 'unauthorized'}, 401)
      : buildResponse({header});
  const readHeader = async () => (await api.sendRequest({url: '/echo'})).header;
  return {api, server, files, onExpired, refusedHeaders, readHeader};
}

test('concurrent requests that get a 401 share one refresh and are repeated', async () => {
  const {readHeader, refusedHeaders} = createApi();
  refusedHeaders.push('Bearer token-1');

  expect(await Promise.all([readHeader(), readHeader()])).toEqual([
    'Bearer token-2',
    'Bearer token-2',
  ]);
});

test('a token is reused for 50 minutes', async () => {
  const {readHeader} = createApi();
  onTestFinished(() => vi.useRealTimers());
  vi.setSystemTime(0);
  await readHeader();

  vi.setSystemTime(50 * MINUTE_MS);
  expect(await readHeader()).toBe('Bearer token-1');
  vi.setSystemTime(51 * MINUTE_MS);
  expect(await readHeader()).toBe('Bearer token-2');
});

test('a second 401 is thrown and does not end the session', async () => {
  const {onExpired, readHeader, refusedHeaders} = createApi();
  refusedHeaders.push('Bearer token-1', 'Bearer token-2');

  await expect(readHeader()).rejects.toMatchObject({code: 'unauthorized'});
  expect(onExpired).not.toHaveBeenCalled();
});

test('a refused refresh token ends the session', async () => {
  const {onExpired, readHeader, server} = createApi();
  server.handlers['/auth/refresh'] = () =>
    buildResponse({code: 'session_expired'}, 401);

  await expect(readHeader()).rejects.toMatchObject({code: 'session_expired'});
  expect(onExpired).toHaveBeenCalledOnce();
});

test.each([
  [
    'a network error',
    () => Promise.reject(new Error('Offline')),
    'network_unavailable',
  ],
  ['a 500', () => buildResponse({code: 'server_error'}, 500), 'server_error'],
  [
    "a proxy's 401",
    () => buildResponse('Unauthorized', 401),
    'network_unavailable',
  ],
])(
  '%s during a refresh keeps the session',
  async (_name, failRefresh, code) => {
    const {onExpired, readHeader, server} = createApi();
    vi.spyOn(server.handlers, '/auth/refresh').mockImplementationOnce(
      failRefresh,
    );

    await expect(readHeader()).rejects.toMatchObject({code});

    expect(onExpired).not.toHaveBeenCalled();
    expect(await readHeader()).toBe('Bearer token-2');
  },
);

test("a proxy's 413 page is reported as body_too_large", async () => {
  const {readHeader, server} = createApi();
  server.handlers['/echo'] = () => buildResponse('<html>413</html>', 413);

  await expect(readHeader()).rejects.toMatchObject({code: 'body_too_large'});
});

test.each([
  ["a captive portal's page", 'text/html', true, 'network_unavailable'],
  ['a file that arrives after sign-out', 'image/jpeg', false, 'signed_out'],
])('a download does not keep %s', async (_name, contentType, isOpen, code) => {
  const {api, files} = createApi({
    fetch: async () =>
      new Response('content', {headers: {'content-type': contentType}}),
    isOpen: () => isOpen,
  });

  await expect(api.downloadFile(FILE_OPTIONS)).rejects.toMatchObject({code});

  expect(await files.hasFile(FILE_OPTIONS.path)).toBe(false);
});
