import {addDays, createLocalInstant, getLocalDate} from '@smetka/domain/dates';
import {
  buildClient,
  buildOrder,
  buildTask,
  buildVisit,
} from '@smetka/domain/test/builders';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

const TODAY = getLocalDate();
const client = buildClient();
const order = buildOrder({client_id: client.id, title: 'Wiring'});
const otherOrder = buildOrder({client_id: client.id, title: 'Tiling'});

const getTimestamp = (time, dayOffset = 0) =>
  createLocalInstant(addDays(TODAY, dayOffset), time).toISOString();

const buildTodayVisit = fields =>
  buildVisit({
    order_id: order.id,
    starts_at: getTimestamp('10:00'),
    ends_at: getTimestamp('12:00'),
    ...fields,
  });

const visit = buildTodayVisit();

const renderRoute = (route, records) =>
  renderApp({
    route,
    records: {
      clients: [client],
      orders: [order, otherOrder],
      visits: [visit],
      ...records,
    },
  });

async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, {name});
  await act(async () => {
    fireEvent.press(controls.at(-1));
  });
}

const expectOutbox = (app, expectedEntries) =>
  waitFor(async () =>
    expect(await app.readOutbox()).toMatchObject(expectedEntries),
  );

describe('calendar', () => {
  const renderCalendar = records =>
    renderRoute(['Tabs', {screen: 'Calendar'}], records);

  test('a screen reader action moves a visit to the next day', async () => {
    const app = await renderCalendar();
    const block = await screen.findByLabelText('Wiring. Today, 10:00–12:00');

    await act(async () =>
      fireEvent(block, 'accessibilityAction', {
        nativeEvent: {actionName: 'nextDay'},
      }),
    );

    await expectOutbox(app, [
      {
        payload: {
          starts_at: getTimestamp('10:00', 1),
          ends_at: getTimestamp('12:00', 1),
        },
      },
    ]);
  });

  test("the month's agenda lists the day's deadline and open tasks", async () => {
    await renderCalendar({
      orders: [{...order, deadline: TODAY}],
      tasks: [
        buildTask({order_id: order.id, title: 'Buy cable', due: TODAY}),
        buildTask({
          order_id: order.id,
          title: 'Measure',
          due: TODAY,
          done: true,
        }),
      ],
    });

    await pressControl('radio', 'Month');

    expect(screen.getByText('Deadline: Wiring')).toBeOnTheScreen();
    expect(screen.getByText('Buy cable')).toBeOnTheScreen();
    expect(screen.queryByText('Measure')).toBeNull();
  });

  test.each([
    ['02:00', /· 1 visit$/],
    ['00:00', /· no visits$/],
  ])(
    "yesterday's visit that ends at %s today counts as %s",
    async (endTime, expectedText) => {
      await renderCalendar({
        visits: [
          buildTodayVisit({
            starts_at: getTimestamp('22:00', -1),
            ends_at: getTimestamp(endTime),
          }),
        ],
      });

      await pressControl('radio', 'Day');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test("a cancelled order's visit is left out", async () => {
    await renderCalendar({orders: [{...order, status: 'cancelled'}]});

    expect(await screen.findByText(/· no visits$/)).toBeOnTheScreen();
  });
});

describe('visit editor', () => {
  const renderEditor = records =>
    renderRoute(['VisitEdit', {orderId: order.id, visitId: visit.id}], records);

  async function pickTime(label, time) {
    await pressControl('button', new RegExp(`^${label}:`));
    await act(async () =>
      fireEvent(
        screen.getByTestId('date-time-picker'),
        'confirm',
        createLocalInstant(TODAY, time),
      ),
    );
  }

  test('a late start moves the end past midnight', async () => {
    const app = await renderEditor();

    await pickTime('Start', '23:00');
    await pressControl('button', 'Save');

    await expectOutbox(app, [
      {
        payload: {
          starts_at: getTimestamp('23:00'),
          ends_at: getTimestamp('01:00', 1),
        },
      },
    ]);
  });

  test('an end before the start is refused', async () => {
    const app = await renderEditor();

    await pickTime('End', '02:00');
    await pressControl('button', 'Save');

    expect(
      await screen.findByText('The end must be after the start'),
    ).toBeOnTheScreen();
    await expectOutbox(app, []);
  });

  test('"Ends on another day" moves the end to the next day', async () => {
    const app = await renderEditor();

    await pickTime('End', '02:00');
    await pressControl('checkbox', 'Ends on another day');
    await pressControl('button', 'Save');

    await expectOutbox(app, [{payload: {ends_at: getTimestamp('02:00', 1)}}]);
  });

  test('an overlap names the other visit', async () => {
    await renderEditor({
      visits: [visit, buildTodayVisit({order_id: otherOrder.id})],
    });

    expect(
      await screen.findByText('Overlaps another visit: 10:00–12:00, Tiling'),
    ).toBeOnTheScreen();
  });

  test('a reminder can be turned off', async () => {
    const app = await renderEditor();

    await pressControl('checkbox', '7 days before');
    await pressControl('button', 'Save');

    await expectOutbox(app, [{payload: {reminders: [1440]}}]);
  });

  test('choosing another order replaces the visit', async () => {
    const app = await renderEditor();

    await pressControl('button', /^Order:/);
    await pressControl('button', /Tiling/);
    await pressControl('button', 'Save');

    await expectOutbox(app, [
      {
        op: 'insert',
        payload: {order_id: otherOrder.id, starts_at: visit.starts_at},
      },
      {op: 'delete', payload: {id: visit.id}},
    ]);
  });

  test('a visit is deleted after a confirmation', async () => {
    const app = await renderEditor();

    await pressControl('button', 'Delete');
    await screen.findByText('Delete the visit?');
    await pressControl('button', 'Delete');

    await expectOutbox(app, [{op: 'delete', payload: {id: visit.id}}]);
  });
});
