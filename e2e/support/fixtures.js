// Each Playwright worker runs its own server, database and phone preview.
import {test as baseTest, expect} from '@playwright/test';
import {preview} from 'vite';
import {createApiProxy} from '../../dev/apiProxy.mjs';
import {seedDemoData} from '../../server/dev/seedDemoData.js';
import {buildUpdate} from '../../server/test/support/entries.js';
import {createTestAccount} from '../../server/test/support/testAccount.js';
import {startTestServer} from '../../server/test/support/testServer.js';
import {
  PHONE_VIEWPORT,
  PREVIEW_BUILD_DIRECTORY,
  WEB_BUILD_DIRECTORY,
} from './baseConfig.js';
import {submitPhoneSignIn} from './phoneActions.js';

// Every test signs in from the same address.
const HIGH_LIMIT = {points: 100_000, duration: 60};
const RATE_LIMITS = {
  codesPerAddress: HIGH_LIMIT,
  signInAttemptsPerAddress: HIGH_LIMIT,
};

/** Provides `page` to a test, and fails the test after an uncaught error in the page. */
async function provideCheckedPage(page, use) {
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error));
  await use(page);
  expect.soft(pageErrors).toEqual([]);
}

export {expect};

export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const server = await startTestServer({
        webDirectory: WEB_BUILD_DIRECTORY,
        rateLimits: RATE_LIMITS,
      });
      await use(server);
      await server.stopServer();
    },
    {scope: 'worker'},
  ],

  previewUrl: [
    async ({server}, use) => {
      const previewServer = await preview({
        configFile: false,
        logLevel: 'silent',
        build: {outDir: PREVIEW_BUILD_DIRECTORY},
        preview: {
          host: '127.0.0.1',
          port: 0,
          proxy: createApiProxy(server.url),
        },
      });
      await use(previewServer.resolvedUrls.local[0]);
      await previewServer.close();
    },
    {scope: 'worker'},
  ],

  page: ({page}, use) => provideCheckedPage(page, use),

  /** A page of a second device, with its own storage. */
  otherPhone: async ({browser}, use) => {
    const page = await browser.newPage({viewport: PHONE_VIEWPORT});
    await provideCheckedPage(page, use);
    await page.close();
  },

  /** `createAccount({isPro, demoName})` returns a test account that is past onboarding: empty, or with demo data. */
  createAccount: ({server}, use) =>
    use(async ({demoName, ...options} = {}) => {
      const account = await createTestAccount(server, options);
      if (demoName) {
        await seedDemoData(server, account.record, demoName);
      } else {
        await account.syncEntries([
          buildUpdate('accounts', account.id, {industry: 'renovation'}),
        ]);
      }
      return account;
    }),

  /** `signInOnPhone(page, account)` opens the preview, signs in by code and waits for the first download. */
  signInOnPhone: ({server, previewUrl}, use) =>
    use(async (page, {contact}) => {
      await submitPhoneSignIn(page, {server, previewUrl}, contact);
      // The progress is also hidden until the tabs, or a new account's industry picker, have mounted.
      await page
        .getByRole('tablist')
        .or(page.getByRole('radio'))
        .first()
        .waitFor();
      await expect(page.getByTestId('download-progress')).toBeHidden();
    }),
});
