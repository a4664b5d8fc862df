import {PHONE_VIEWPORT} from '../support/baseConfig.js';
import {expectServerVisits} from '../support/calendarActions.js';
import {test as baseTest, expect} from '../support/fixtures.js';
import {pressButton} from '../support/pageActions.js';
import {buildTimes, fixClock} from '../support/sampleWeek.js';
import {
  findAxeViolations,
  getDialogField,
  signInOnWeb,
} from '../support/webActions.js';

const VISIT_TIMES = buildTimes('19 10:00', '19 12:00');

const test = baseTest.extend({
  /** An account with one visit tomorrow, open in the week view. */
  account: [
    async ({page, server, createAccount}, use) => {
      const account = await createAccount();
      await account.createOrder({
        order: {title: 'Wiring'},
        visits: [VISIT_TIMES],
      });
      await fixClock(page);
      await signInOnWeb(page, server, account, '/calendar');
      await use(account);
    },
    {auto: true},
  ],
});

const getVisit = page => page.getByRole('button', {name: /Wiring/});

/** Returns the visit's bounding box, which spans two hours. The tests aim at the middle of a 15-minute step. */
async function measureVisit(page) {
  await getVisit(page).hover();
  const box = await getVisit(page).boundingBox();
  return {...box, centerX: box.x + box.width / 2, hourHeight: box.height / 2};
}

async function dragPointer(page, {x, y}, {distanceX = 0, distanceY = 0}) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distanceX, y + distanceY, {steps: 10});
  await page.mouse.up();
}

test('dragging moves a visit to another day and hour', async ({
  page,
  account,
}) => {
  const {centerX, y, width, hourHeight} = await measureVisit(page);

  await dragPointer(
    page,
    {x: centerX, y: y + 20},
    {distanceX: width, distanceY: 4.4 * hourHeight},
  );

  await expect(getVisit(page)).toContainText('14:15–16:15');
  await expectServerVisits(account, [buildTimes('20 14:15', '20 16:15')]);
});

test('dragging the lower edge changes the end', async ({page, account}) => {
  const {centerX, y, height, hourHeight} = await measureVisit(page);

  await dragPointer(
    page,
    {x: centerX, y: y + height - 3},
    {distanceY: 1.5 * hourHeight},
  );

  await expectServerVisits(account, [buildTimes('19 10:00', '19 13:30')]);
});

test('undo restores a dragged visit', async ({page, account}) => {
  const {centerX, y, hourHeight} = await measureVisit(page);
  await dragPointer(
    page,
    {x: centerX, y: y + 20},
    {distanceY: 2.15 * hourHeight},
  );
  await expect(getVisit(page)).toContainText('12:00–14:00');

  await page.getByRole('button', {name: 'Undo'}).click();

  await expect(getVisit(page)).toContainText('10:00–12:00');
  await expectServerVisits(account, [VISIT_TIMES]);
});

test('dragging in the month view keeps the hours', async ({page, account}) => {
  await pressButton(page, 'Month');
  const targetCell = page.locator('[data-date="2027-01-28"]');
  await targetCell.waitFor();

  await getVisit(page).dragTo(targetCell, {steps: 10});

  await expectServerVisits(account, [buildTimes('28 10:00', '28 12:00')]);
});

test.describe('on a touch screen', () => {
  test.use({hasTouch: true});

  test('a long press and a drag move a visit', async ({page, account}) => {
    await pressButton(page, 'Day');
    await page.getByRole('button', {name: 'Next day'}).click();
    await page.setViewportSize(PHONE_VIEWPORT);
    await page.getByRole('button', {name: 'Go to today'}).waitFor();
    const {centerX, y, hourHeight} = await measureVisit(page);
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', {type, touchPoints});

    await sendTouch('touchStart', {x: centerX, y: y + 20});
    await expect(getVisit(page).first()).toHaveCSS('outline-style', 'solid');
    await sendTouch('touchMove', {x: centerX, y: y + 20 + hourHeight});
    await sendTouch('touchMove', {x: centerX, y: y + 20 + 2.15 * hourHeight});
    await sendTouch('touchEnd');

    await expectServerVisits(account, [buildTimes('19 12:00', '19 14:00')]);
  });
});

test('clicking an empty slot creates a visit at that time', async ({
  page,
  account,
}) => {
  const {centerX, y, hourHeight} = await measureVisit(page);

  await page.mouse.click(centerX, y + 5.15 * hourHeight);
  await getDialogField(page, 'Order').fill('wir');
  await page.getByRole('option', {name: /Wiring/}).click();
  await page.getByRole('button', {name: 'Save'}).click();

  await expectServerVisits(account, [
    VISIT_TIMES,
    buildTimes('19 15:00', '19 16:00'),
  ]);
});

test('selecting a range of slots fills in both times', async ({page}) => {
  const {centerX, y, hourHeight} = await measureVisit(page);

  await dragPointer(
    page,
    {x: centerX, y: y + 3.15 * hourHeight},
    {distanceY: 2.25 * hourHeight},
  );

  await expect(getDialogField(page, 'Start')).toHaveValue('13:00');
  await expect(getDialogField(page, 'End')).toHaveValue('15:30');
});

test('a selected range becomes the visit of a new order', async ({
  page,
  account,
}) => {
  const {centerX, y, hourHeight} = await measureVisit(page);
  await dragPointer(
    page,
    {x: centerX, y: y + 3.15 * hourHeight},
    {distanceY: 2.25 * hourHeight},
  );

  await pressButton(page, 'Start a new order');
  await getDialogField(page, 'Title').fill('Wedding');
  await getDialogField(page, 'Client').fill('Olga');
  await pressButton(page, 'Save');

  await expectServerVisits(account, [
    VISIT_TIMES,
    buildTimes('19 13:00', '19 15:30'),
  ]);
});

test('a new order warns about a visit at the time typed key by key', async ({
  page,
}) => {
  await page.getByRole('link', {name: 'Orders'}).click();
  await pressButton(page, 'New order');

  await getDialogField(page, 'Visit time').pressSequentially('11:00');
  await getDialogField(page, 'Visit date').clear();
  await getDialogField(page, 'Visit date').pressSequentially('19.01');

  await expect(page.getByText(/^Overlaps.*Wiring/)).toBeVisible();
});

test('the end follows a start that is typed key by key', async ({page}) => {
  await getVisit(page).click();

  await getDialogField(page, 'Start').clear();
  await getDialogField(page, 'Start').pressSequentially('14:30');

  await expect(getDialogField(page, 'End')).toHaveValue('16:30');
});

test('the date picker opens a later week', async ({page}) => {
  await pressButton(page, /calendar$/);
  await pressButton(page, '29 January 2027');

  await expect(page.getByText('25–31 January')).toBeVisible();
});

test('a reload keeps the view and the period', async ({page}) => {
  await pressButton(page, 'Day');
  await page.getByRole('button', {name: 'Next day'}).click();
  await expect(getVisit(page)).toBeVisible();

  await page.reload();

  await expect(page.getByText(/19 January · 1\svisit/)).toBeVisible();
});

test('the month view and the editor have no serious accessibility violations', async ({
  page,
}) => {
  await pressButton(page, 'Month');
  await page.getByText('1 visit', {exact: true}).waitFor();
  expect(await findAxeViolations(page)).toEqual([]);

  await getVisit(page).click();
  await page.getByRole('checkbox', {name: 'Custom time'}).check();
  expect(await findAxeViolations(page)).toEqual([]);
});
