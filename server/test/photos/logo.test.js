import sharp from 'sharp';
import {beforeEach, expect, test} from 'vitest';
import {grantPro} from '../../src/accounts/accountService.js';
import {createImage, listStoredKeys, uploadImage} from '../support/media.js';
import {createTestAccount} from '../support/testAccount.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();
let account;

const uploadLogo = bytes => uploadImage(account, '/account/logo', bytes);
const expirePro = () => grantPro(server, account.id, '2020-01-01');

beforeEach(async () => {
  account = await createTestAccount(server, {isPro: true});
});

test('stores a PNG of at most 512 px with its transparency', async () => {
  await uploadLogo(
    await createImage({width: 1024, height: 256, background: '#00000000'})
      .png()
      .toBuffer(),
  );

  const {body} = await account.api.get('/account/logo').expect(200);

  expect(await sharp(body).metadata()).toMatchObject({
    format: 'png',
    width: 512,
    height: 128,
    hasAlpha: true,
  });
});

test('sends the logo path to other devices', async () => {
  const {cursor} = await account.syncEntries();

  const {body} = await uploadLogo().expect(200);

  expect(
    (await account.syncEntries([], cursor)).records.accounts,
  ).toMatchObject([{logo_path: body.logo_path}]);
});

test('deletes the file of a replaced logo', async () => {
  await uploadLogo();

  const {body} = await uploadLogo();

  expect(await listStoredKeys(server, account)).toEqual([body.logo_path]);
});

test('keeps the logo when its replacement is not an image', async () => {
  await uploadLogo();

  await uploadLogo(Buffer.from('text')).expect(400);

  await account.api.get('/account/logo').expect(200);
});

test('refuses an upload without Pro', async () => {
  await expirePro();

  expect(await uploadLogo()).toMatchObject({
    status: 403,
    body: {code: 'pro_required'},
  });
});

test('deletes the logo and its file, also without Pro', async () => {
  await uploadLogo();
  await expirePro();

  await account.api.delete('/account/logo').expect(204);

  await account.api.get('/account/logo').expect(404);
  expect(await listStoredKeys(server, account)).toEqual([]);
});
