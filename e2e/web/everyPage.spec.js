// Checks that apply to every route, with demo data.
import {expect, test} from '../support/fixtures.js';
import {
  findAxeViolations,
  getWebUrl,
  signInOnWeb,
} from '../support/webActions.js';

const STATIC_PATHS = [
  '/',
  '/orders',
  '/calendar',
  '/clients',
  '/finances',
  '/finances/debtors',
  '/finances/expenses',
  '/price-list',
  '/templates',
  '/profile',
  '/pro',
  '/sync',
  '/deleted',
  '/missing',
];

/** Opens each page, and returns what `findProblems` reports there, prefixed with the path. */
async function collectProblems({page, server, createAccount}, findProblems) {
  const account = await createAccount({demoName: 'pro'});
  const order = (await account.readRecords('orders')).find(
    ({status}) => status === 'in_progress',
  );
  await signInOnWeb(page, server, account);

  const problems = [];
  for (const path of [
    ...STATIC_PATHS,
    `/orders/${order.id}`,
    `/clients/${order.client_id}`,
  ]) {
    await page.goto(getWebUrl(server, path));
    await expect(page.getByRole('heading', {level: 1}), path).toBeVisible();
    problems.push(
      ...(await findProblems(page)).map(problem => `${path}: ${problem}`),
    );
  }
  return problems;
}

test('allows only scripts of its own origin', async ({request, server}) => {
  const response = await request.get(getWebUrl(server, '/orders'));

  const policy = response.headers()['content-security-policy'];
  expect(policy.split(';')).toContain("default-src 'self'");
  expect(policy).not.toContain('script-src');
});

test('violates the content security policy on no page', async ({
  page,
  server,
  createAccount,
}) => {
  await page.addInitScript(() => {
    window.policyViolations = [];
    document.addEventListener('securitypolicyviolation', event =>
      window.policyViolations.push(
        `${event.violatedDirective} ${event.blockedURI}`,
      ),
    );
  });

  const problems = await collectProblems({page, server, createAccount}, () =>
    page.evaluate(() => window.policyViolations),
  );

  expect(problems).toEqual([]);
});

for (const colorScheme of ['light', 'dark']) {
  test(`has no serious axe violation in the ${colorScheme} theme`, async ({
    page,
    server,
    createAccount,
  }) => {
    test.slow();
    await page.emulateMedia({colorScheme});

    expect(
      await collectProblems({page, server, createAccount}, findAxeViolations),
    ).toEqual([]);
  });
}

test.describe('at a width of 320 px', () => {
  test.use({viewport: {width: 320, height: 568}});

  test('scrolls no page horizontally', async ({
    page,
    server,
    createAccount,
  }) => {
    const problems = await collectProblems(
      {page, server, createAccount},
      async () => {
        const width = await page.evaluate(
          () => document.documentElement.scrollWidth,
        );
        return width > 320 ? [`scrollWidth is ${width}`] : [];
      },
    );

    expect(problems).toEqual([]);
  });

  test('opens a section without a tab from the drawer', async ({
    page,
    server,
    createAccount,
  }) => {
    await signInOnWeb(page, server, await createAccount(), '/missing');

    await page.getByRole('button', {name: 'More'}).click();
    await page.getByRole('link', {name: 'Price list'}).click();

    await expect(page).toHaveURL(getWebUrl(server, '/price-list'));
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
