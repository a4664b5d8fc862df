import {
  PHONE_HOUR_HEIGHT,
  expectServerVisits,
  getVisitBlock,
  holdVisit,
} from '../support/calendarActions.js';
import {test as baseTest, expect} from '../support/fixtures.js';
import {getVisibleText, openTab, pressButton} from '../support/pageActions.js';
import {buildTimes, fixClock, getTimestamp} from '../support/sampleWeek.js';

const VISIT_TIMES = buildTimes('19 10:00', '19 12:00');

const test = baseTest.extend({
  /** An account with one visit tomorrow, open in the week view. */
  account: [
    async ({page, createAccount, signInOnPhone}, use) => {
      const account = await createAccount();
      await account.createOrder({
        order: {title: 'Wiring'},
        visits: [VISIT_TIMES],
      });
      await fixClock(page);
      await signInOnPhone(page, account);
      await openTab(page, 'Calendar');
      await use(account);
    },
    {auto: true},
  ],
});

function expectDayBeforeReminder(page, dayAndTime) {
  const readTimestamps = () =>
    page.evaluate(() =>
      window.adapters.notifications.scheduled
        .filter(({id}) => id.endsWith(':1440'))
        .map(({timestamp}) => timestamp),
    );
  return expect
    .poll(readTimestamps)
    .toEqual([Date.parse(getTimestamp(dayAndTime))]);
}

async function swipeLeft(page) {
  await page.mouse.move(350, 330);
  await page.mouse.down();
  await page.mouse.move(60, 330, {steps: 12});
  await page.mouse.up();
}

test('acceptance check 7: dragging a visit changes its time and its reminder', async ({
  page,
  account,
}) => {
  await expectDayBeforeReminder(page, '18 10:00');

  const {x, y} = await holdVisit(page, 'Wiring. Tomorrow, 10:00–12:00');
  await page.mouse.move(x, y + 4 * PHONE_HOUR_HEIGHT, {steps: 8});
  await expect(page.getByTestId('drag-label')).toHaveText('Tue, 14:00–16:00');
  await page.mouse.up();

  await expect(
    getVisitBlock(page, 'Wiring. Tomorrow, 14:00–16:00'),
  ).toBeVisible();
  await expectDayBeforeReminder(page, '18 14:00');
  await expectServerVisits(account, [buildTimes('19 14:00', '19 16:00')]);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('undo restores a visit that was dragged to another day', async ({
  page,
  account,
}) => {
  const {x, y} = await holdVisit(page, 'Wiring');
  await page.mouse.move(x + 100, y + 14, {steps: 8});
  await page.mouse.up();
  await expect(getVisitBlock(page, /21 January, 10:15–12:15/)).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getVisitBlock(page, 'Tomorrow, 10:00–12:00')).toBeVisible();
  await expectServerVisits(account, [VISIT_TIMES]);
});

test('dragging the lower edge changes only the end', async ({
  page,
  account,
}) => {
  const {x, y} = await holdVisit(page, 'Wiring', {isOnLowerEdge: true});
  await page.mouse.move(x + 60, y + 1.5 * PHONE_HOUR_HEIGHT, {steps: 8});
  await page.mouse.up();

  await expectServerVisits(account, [buildTimes('19 10:00', '19 13:30')]);
});

test('a visit held at the bottom edge scrolls to the end of the day', async ({
  page,
  account,
}) => {
  const grid = await page.getByTestId('hour-grid').boundingBox();
  const {x} = await holdVisit(page, 'Wiring');
  await page.mouse.move(x, grid.y + grid.height + 30, {steps: 40});
  await expect(page.getByTestId('drag-label')).toHaveText('Tue, 23:45–1:45');
  await expect(page.getByTestId('drag-label')).toBeInViewport();
  await page.mouse.up();

  await expectServerVisits(account, [buildTimes('19 23:45', '20 01:45')]);
});

test('a visit held at the right edge moves to a later week', async ({page}) => {
  const {x, y} = await holdVisit(page, 'Wiring');
  await page.mouse.move(386, y, {steps: 8});
  await expect(page.getByText('18–24 January')).toBeHidden();
  await page.mouse.move(x, y);
  await page.mouse.up();

  await expect(
    getVisitBlock(page, /Wiring\. Tuesday.*, 10:00–12:00/),
  ).toBeVisible();
});

test('tapping an empty slot creates a visit at that time', async ({
  page,
  account,
}) => {
  await page
    .getByTestId('day-column-2027-01-21')
    .click({position: {x: 20, y: 15.5 * PHONE_HOUR_HEIGHT}});
  await pressButton(page, /^Order:/);
  await pressButton(page, /^Wiring/);
  await pressButton(page, 'Save');

  await expect(getVisitBlock(page, /21 January, 15:00–16:00/)).toBeVisible();
  await expectServerVisits(account, [
    VISIT_TIMES,
    buildTimes('21 15:00', '21 16:00'),
  ]);
});

for (const [view, expectedText] of [
  ['Month', 'No visits'],
  ['Week', '25–31 January · no visits'],
  ['Day', /19 January · 1\svisit/],
]) {
  test(`a swipe opens the next page of the ${view} view`, async ({page}) => {
    await page.getByRole('radio', {name: view}).click();

    await swipeLeft(page);

    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
}
