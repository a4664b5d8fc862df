import {addDays, createLocalInstant, getLocalDate} from '@smetka/domain/dates';
import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {
  chooseOrderAction,
  fillField,
  pressText,
  renderOrder,
} from './orderSteps';

const VISIT_START = createLocalInstant(addDays(getLocalDate(), 1), '12:00');
const SECTION_LINES = [
  {name: 'Tiling', section: 'Kitchen', sort: 1},
  {name: 'Painting', section: 'Hall', sort: 2},
];

async function createOrderFromVisit() {
  const app = await renderApp({
    route: [
      'VisitEdit',
      {startsAt: VISIT_START.toISOString(), minuteCount: 180},
    ],
  });
  await pressText('7 days before');
  await pressText('Start a new order');
  await fillField('Title', 'Wedding');
  await fillField('Client', 'Maria');
  await pressText('Save');
  return app;
}

test('an order started from a new visit keeps its times and reminders', async () => {
  const {readOutbox} = await createOrderFromVisit();

  expect((await readOutbox())[2].payload).toMatchObject({
    starts_at: VISIT_START.toISOString(),
    ends_at: createLocalInstant(
      getLocalDate(VISIT_START),
      '15:00',
    ).toISOString(),
    reminders: [1440],
  });
});

test('the order card shows the next visit', async () => {
  await createOrderFromVisit();

  expect(await screen.findByText('Tomorrow, 12:00')).toBeOnTheScreen();
});

test('one tap completes a paid order', async () => {
  const {readOutbox} = await renderOrder({
    receipts: [{amount_kopecks: 100_000}],
  });

  await pressText('Mark as completed');

  expect((await readOutbox())[0].payload.status).toBe('completed');
});

test('one tap starts a new order that has an advance', async () => {
  const {readOutbox} = await renderOrder({
    order: {status: 'new'},
    receipts: [{amount_kopecks: 30_000}],
  });

  await pressText('Start the job');

  expect((await readOutbox())[0].payload.status).toBe('in_progress');
});

test('the order menu changes the status', async () => {
  const {readOutbox} = await renderOrder();

  await chooseOrderAction('Change status');
  await pressText('Cancelled');

  expect((await readOutbox())[0].payload.status).toBe('cancelled');
});

test('a collapsed section hides only its own lines', async () => {
  await renderOrder({workLines: SECTION_LINES});

  await pressText('Kitchen');

  expect(screen.queryByText('Tiling')).toBeNull();
  expect(screen.getByText('Painting')).toBeOnTheScreen();
});

test('the estimate menu collapses every section', async () => {
  await renderOrder({workLines: SECTION_LINES});

  await pressText('Estimate actions');
  await pressText('Collapse sections');

  expect(screen.queryByText(/^(Tiling|Painting)$/)).toBeNull();
  expect(screen.getByText('Hall')).toBeOnTheScreen();
});

test('outside the building trades only an area unit offers the room calculator', async () => {
  await renderOrder({
    account: {industry: 'photo_video_sound'},
    workLines: [{name: 'Portrait', unit: 'h'}],
  });
  await pressText('Portrait');
  expect(screen.queryByText('From room dimensions')).toBeNull();

  await fillField('Unit', 'm²');

  expect(screen.getByText('From room dimensions')).toBeOnTheScreen();
});
