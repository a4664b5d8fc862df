import {gzipSync} from 'node:zlib';
import {createTestAccount} from '../../server/test/support/testAccount.js';
import {expect, test} from '../support/fixtures.js';
import {
  findAxeViolations,
  getWebUrl,
  requestCode,
  signInOnWeb,
  submitSignIn,
  waitForWebSync,
} from '../support/webActions.js';

const MAX_SIGN_IN_SCRIPT_BYTES = 250_000;

test('loads at most 250 KB of gzipped JavaScript for sign-in', async ({
  page,
  server,
}) => {
  const responses = [];
  page.on('response', response => responses.push(response));
  await page.goto(getWebUrl(server));
  await requestCode(page, 'size@smetka.test');

  const scripts = await Promise.all(
    responses
      .filter(response => response.url().endsWith('.js'))
      .map(response => response.body()),
  );
  const byteCount = scripts.reduce(
    (sum, script) => sum + gzipSync(script).length,
    0,
  );
  expect(scripts).not.toHaveLength(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_SIGN_IN_SCRIPT_BYTES);
});

test('opens the first URL after sign-in and the industry choice', async ({
  page,
  server,
}) => {
  const account = await createTestAccount(server);
  await page.goto(getWebUrl(server, '/pro'));
  await submitSignIn(page, server, account.contact);
  await page.getByRole('radio', {name: 'Construction'}).check();
  await page.getByRole('button', {name: 'Continue'}).click();
  await waitForWebSync(page);

  await expect(page).toHaveURL(getWebUrl(server, '/pro'));
  expect(await account.readRecords('accounts')).toMatchObject([
    {industry: 'construction'},
  ]);
});

test('accepts the right code after a wrong one', async ({
  page,
  server,
  createAccount,
}) => {
  const {contact} = await createAccount();
  await page.goto(getWebUrl(server));
  await requestCode(page, contact);
  const code = server.codeSender.getCode(contact);

  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('Invalid code');
  await expect(page.getByLabel('Digit 1')).toBeFocused();
  await page.keyboard.type(`${code}\n`);

  await expect(page.getByRole('navigation', {name: 'Menu'})).toBeVisible();
});

test('keeps the refresh token only in an HttpOnly cookie', async ({
  page,
  context,
  server,
  createAccount,
}) => {
  await signInOnWeb(page, server, await createAccount());

  const {cookies, origins} = await context.storageState({indexedDB: true});
  const cookie = cookies.find(({name}) => name === 'refresh_token');
  expect(cookie.httpOnly).toBe(true);
  expect(JSON.stringify(origins)).not.toContain(cookie.value);
});

for (const colorScheme of ['light', 'dark']) {
  test(`has no serious axe violation during onboarding in the ${colorScheme} theme`, async ({
    page,
    server,
  }) => {
    const {contact} = await createTestAccount(server);
    await page.emulateMedia({colorScheme});
    await page.goto(getWebUrl(server));
    await page.getByRole('textbox').waitFor();
    expect(await findAxeViolations(page)).toEqual([]);

    await requestCode(page, contact);
    expect(await findAxeViolations(page)).toEqual([]);

    await page.getByLabel('Digit 1').click();
    await page.keyboard.type(server.codeSender.getCode(contact));
    await page.getByRole('radio', {name: 'Construction'}).check();
    expect(await findAxeViolations(page)).toEqual([]);
  });
}
