import {
  buildClient,
  buildOrder,
  buildTask,
  buildVisit,
} from '@smetka/domain/test/builders';
import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {
  dispatchEvent,
  pickInstant,
  pressButton,
  pressRole,
} from '../support/userActions';

const TODAY = '2027-01-18';
const client = buildClient();
const order = buildOrder({client_id: client.id, title: 'Wiring'});
const otherOrder = buildOrder({client_id: client.id, title: 'Tiling'});

// Today, 10:00–12:00 in Moscow, which is UTC+3.
const visit = buildVisit({order_id: order.id});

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

describe('calendar', () => {
  const renderCalendar = records =>
    renderRoute(['Tabs', {screen: 'Calendar'}], records);

  test('a screen reader action moves a visit to the next day', async () => {
    const {readOutbox} = await renderCalendar();
    const block = await screen.findByLabelText('Wiring. Today, 10:00–12:00');

    await dispatchEvent(block, 'accessibilityAction', {
      nativeEvent: {actionName: 'nextDay'},
    });

    expect(await readOutbox()).toMatchObject([
      {
        payload: {
          starts_at: '2027-01-19T07:00:00.000Z',
          ends_at: '2027-01-19T09:00:00.000Z',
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

    await pressRole('radio', 'Month');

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
          {
            ...visit,
            starts_at: '2027-01-17T19:00:00.000Z',
            ends_at: new Date(`${TODAY}T${endTime}`).toISOString(),
          },
        ],
      });

      await pressRole('radio', 'Day');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test("a cancelled order's visit is omitted", async () => {
    await renderCalendar({orders: [{...order, status: 'cancelled'}]});

    expect(await screen.findByText(/· no visits$/)).toBeOnTheScreen();
  });
});

describe('visit editor', () => {
  const renderEditor = records =>
    renderRoute(['VisitEdit', {orderId: order.id, visitId: visit.id}], records);

  const pickTime = (label, time) =>
    pickInstant(label, new Date(`${TODAY}T${time}`));

  test('a late start moves the end past midnight', async () => {
    const {readOutbox} = await renderEditor();

    await pickTime('Start', '23:00');
    await pressButton('Save');

    expect(await readOutbox()).toMatchObject([
      {
        payload: {
          starts_at: '2027-01-18T20:00:00.000Z',
          ends_at: '2027-01-18T22:00:00.000Z',
        },
      },
    ]);
  });

  test('an end before the start is refused', async () => {
    const {readOutbox} = await renderEditor();

    await pickTime('End', '02:00');
    await pressButton('Save');

    expect(
      await screen.findByText('The end must be after the start'),
    ).toBeOnTheScreen();
    expect(await readOutbox()).toEqual([]);
  });

  test('"Ends on another day" moves the end to the next day', async () => {
    const {readOutbox} = await renderEditor();

    await pickTime('End', '02:00');
    await pressRole('checkbox', 'Ends on another day');
    await pressButton('Save');

    expect(await readOutbox()).toMatchObject([
      {payload: {ends_at: '2027-01-18T23:00:00.000Z'}},
    ]);
  });

  test('an overlap names the other visit', async () => {
    await renderEditor({
      visits: [visit, buildVisit({order_id: otherOrder.id})],
    });

    expect(
      await screen.findByText('Overlaps another visit: 10:00–12:00, Tiling'),
    ).toBeOnTheScreen();
  });

  test('a reminder can be turned off', async () => {
    const {readOutbox} = await renderEditor();

    await pressRole('checkbox', '7 days before');
    await pressButton('Save');

    expect(await readOutbox()).toMatchObject([{payload: {reminders: [1440]}}]);
  });

  test('choosing another order replaces the visit', async () => {
    const {readOutbox} = await renderEditor();

    await pressButton(/^Order:/);
    await pressButton(/Tiling/);
    await pressButton('Save');

    expect(await readOutbox()).toMatchObject([
      {
        op: 'insert',
        payload: {order_id: otherOrder.id, starts_at: visit.starts_at},
      },
      {op: 'delete', payload: {id: visit.id}},
    ]);
  });

  test('a visit is deleted after a confirmation', async () => {
    const {readOutbox} = await renderEditor();

    await pressButton('Delete');
    await screen.findByText('Delete the visit?');
    await pressButton('Delete');

    expect(await readOutbox()).toMatchObject([
      {op: 'delete', payload: {id: visit.id}},
    ]);
  });
});
