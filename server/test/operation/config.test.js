import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {expect, test} from 'vitest';
import {readConfig} from '../../src/config.js';
import {buildEnvironment} from '../support/serverProcess.js';

test.each([
  [{PUBLIC_URL: 'http://smetka.test'}, 'PUBLIC_URL: must use https'],
  [{PUBLIC_URL: 'https://smetka.test/api'}, 'PUBLIC_URL: must have no path'],
  [{AUTH_SECRET: 'short'}, 'AUTH_SECRET: must have at least 32 characters'],
  [{MEDIA_DIRECTORY: ''}, 'MEDIA_DIRECTORY: is required'],
  [{TRUSTED_PROXIES: '1'}, 'TRUSTED_PROXIES: must list addresses'],
  [
    {PRO_MONTH_PRICE_KOPECKS: '490.5'},
    'PRO_MONTH_PRICE_KOPECKS: must be a positive integer',
  ],
  [
    {S3_BUCKET_URL: 'https://s3.smetka.test/media'},
    'S3_ACCESS_KEY_ID: is required',
  ],
  [{KANNEL_URL: 'http://kannel.smetka.test'}, 'KANNEL_USERNAME: is required'],
  [
    {
      OPERATOR_BANK_BIK: '044030827',
      OPERATOR_BANK_ACCOUNT: '40702810900000002861',
    },
    'OPERATOR_BANK_ACCOUNT: must have a valid format and checksum',
  ],
])('refuses %j', (settings, expectedMessage) => {
  expect(() => readConfig(buildEnvironment(settings))).toThrow(expectedMessage);
});

test('does not print the password of a malformed URL', () => {
  expect(() =>
    readConfig(buildEnvironment({SMTP_URL: 'user:password@smetka.test'})),
  ).toThrow(
    new Error(
      'Invalid configuration. SMTP_URL: must be a URL with the protocol smtps or smtp',
    ),
  );
});

test('uses the default of an empty optional setting', () => {
  expect(readConfig(buildEnvironment({HOST: '', PORT: ''}))).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});

test('needs no MEDIA_DIRECTORY with S3', () => {
  const environment = buildEnvironment({
    MEDIA_DIRECTORY: '',
    S3_BUCKET_URL: 'https://s3.smetka.test/media',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
  });

  expect(readConfig(environment)).toMatchObject({S3_REGION: 'us-east-1'});
});

test('lists every setting in .env.example', () => {
  const example = parseEnv(
    readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'),
  );

  expect(
    Object.keys(readConfig(buildEnvironment())).filter(
      name => !(name in example),
    ),
  ).toEqual([]);
});
