import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {useTestServer} from '../support/useTestServer.js';

const webDirectory = mkdtempSync(path.join(tmpdir(), 'smetka-web-'));
const server = useTestServer({webDirectory});

const getPage = url => supertest(server.url).get(url);

afterAll(() => rmSync(webDirectory, {recursive: true}));

describe('the web version', () => {
  beforeAll(() => {
    mkdirSync(path.join(webDirectory, 'assets'));
    writeFileSync(path.join(webDirectory, 'index.html'), 'index');
    writeFileSync(path.join(webDirectory, 'assets/main.js'), 'script');
  });

  test('is the target of the root URL', async () => {
    await getPage('/').expect('Location', '/app/');
  });

  test('answers a client-side route with index.html', async () => {
    await getPage('/app/orders/1').expect(200, 'index');
  });

  test('may use inline styles but no inline scripts', async () => {
    const policy = (await getPage('/app/')).get('Content-Security-Policy');

    expect(
      policy.split(';').filter(directive => directive.includes('unsafe')),
    ).toEqual(["style-src 'self' 'unsafe-inline'"]);
  });

  test('has immutable assets', async () => {
    await getPage('/app/assets/main.js').expect('Cache-Control', /immutable/);
  });

  test('answers a missing asset without a server path', async () => {
    await getPage('/app/assets/missing.js').expect(404, {
      code: 'not_found',
      message: 'Not Found',
    });
  });
});
