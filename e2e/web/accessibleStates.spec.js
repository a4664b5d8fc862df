// Axe on the dialogs and states that everyPage.spec.js does not reach.
import {pasteRows} from '../support/estimateActions.js';
import {getEntry} from '../support/estimateFixtures.js';
import {expect, test} from '../support/fixtures.js';
import {
  SAMPLE_PRICE_LINES,
  buildCsvFile,
  chooseImportFile,
} from '../support/importActions.js';
import {getField, pressButton} from '../support/pageActions.js';
import {DEMO_ORDER_TITLE} from '../support/sampleOrders.js';
import {
  findAxeViolations,
  signInOnWeb,
  waitForServiceWorker,
} from '../support/webActions.js';

async function openDialog(page, buttonName) {
  await pressButton(page, buttonName);
  await page.getByRole('dialog').last().waitFor();
}

/** By path, then by name. `:id` is the id of the demo order. */
const STATE_OPENERS = {
  '/orders/:id': {
    'the paste preview': async page => {
      await getEntry(page).focus();
      await pasteRows(page, [
        ['Pipes', 'pc', '8', '4 500'],
        ['Bath', 'pc', '1', '14.000'],
      ]);
      await page.getByText(/^Row 2:/).waitFor();
    },
    'the list of price suggestions': async page => {
      await getEntry(page).fill('плит');
      await page.getByRole('option').first().waitFor();
    },
    'the price list picker': async page => {
      await pressButton(page, 'From the price list');
      await page.getByRole('dialog').getByRole('checkbox').first().check();
    },
  },
  '/orders/:id?section=tasks': {
    'the task list': page => page.getByTestId('task-row').first().waitFor(),
  },
  '/orders/:id?section=documents': {
    'an active link': async page => {
      const panel = page.getByTestId('report-link');
      await pressButton(panel, 'Create a link');
      await panel.getByRole('button', {name: 'Revoke'}).waitFor();
    },
    'an offline document': async page => {
      await waitForServiceWorker(page);
      await page.context().setOffline(true);
      await pressButton(page, /^Estimate\s*Стандарт/);
      await page.getByRole('document', {name: 'Estimate'}).waitFor();
    },
  },
  '/clients': {
    'the duplicate phone warning': async page => {
      await pressButton(page, 'New client');
      await getField(page, 'Phone').fill('9005550117');
      await page.getByText(/^This number belongs to/).waitFor();
    },
  },
  '/finances': {
    'the custom range form': async page => {
      await pressButton(page, /^Period:/);
      await openDialog(page, 'Custom range');
    },
    'the expense editor': page => openDialog(page, 'Expense'),
  },
  '/price-list': {
    'the list of import errors': async page => {
      await pressButton(page, 'Import from a file');
      await chooseImportFile(page, buildCsvFile(SAMPLE_PRICE_LINES));
      await pressButton(page, /^Errors/);
      await page.getByRole('cell').first().waitFor();
    },
  },
  '/templates': {
    'the template editor': page => openDialog(page, 'New template'),
  },
  '/profile': {
    'the business details form': page => openDialog(page, /^Details and logo/),
    'the account deletion dialog': page => openDialog(page, 'Delete account'),
  },
};

for (const [path, openersByName] of Object.entries(STATE_OPENERS)) {
  for (const [name, openState] of Object.entries(openersByName)) {
    test(`${name} has no serious axe violation`, async ({
      page,
      server,
      createAccount,
    }) => {
      const account = await createAccount({demoName: 'pro'});
      const order = (await account.readRecords('orders')).find(
        ({title}) => title === DEMO_ORDER_TITLE,
      );
      await signInOnWeb(page, server, account, path.replace(':id', order.id));

      await openState(page);

      expect(await findAxeViolations(page)).toEqual([]);
    });
  }
}
