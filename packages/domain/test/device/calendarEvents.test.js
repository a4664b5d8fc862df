import {describe, expect, test} from 'vitest';
import {
  diffCalendarEvents,
  planCalendarEvents,
} from '../../src/device/calendarEvents.js';
import {buildOrderGroup, buildTask, buildVisit} from '../builders.js';

const planForGroup = group =>
  planCalendarEvents({
    orderGroups: [buildOrderGroup(group)],
    today: '2027-01-18',
    formatTitle: ({kind}) => kind,
  });

describe('planCalendarEvents', () => {
  test('copies a visit with its address and whole-second UTC times', () => {
    const events = planForGroup({
      order: {address: 'ул. Ленина, 5'},
      visits: [
        buildVisit({
          starts_at: '2027-01-19T10:00:00+03:00',
          ends_at: '2027-01-19T09:00:00.123Z',
        }),
      ],
    });

    expect(events).toEqual([
      {
        title: 'visit',
        location: 'ул. Ленина, 5',
        startsAt: '2027-01-19T07:00:00.000Z',
        endsAt: '2027-01-19T09:00:00.000Z',
      },
    ]);
  });

  test('copies a deadline and a dated task as all-day events', () => {
    const events = planForGroup({
      order: {start_date: '2027-01-20', deadline: '2027-01-29'},
      tasks: [buildTask({offset_days: 2}), buildTask()],
    });

    expect(events).toEqual([
      {title: 'deadline', location: '', date: '2027-01-29'},
      {title: 'task', location: '', date: '2027-01-22'},
    ]);
  });

  test('covers 30 days back and 730 days ahead', () => {
    const events = planForGroup({
      tasks: ['2026-12-18', '2026-12-19', '2029-01-17', '2029-01-18'].map(due =>
        buildTask({due}),
      ),
    });

    expect(events.map(({date}) => date)).toEqual(['2026-12-19', '2029-01-17']);
  });
});

describe('diffCalendarEvents', () => {
  const event = {title: 'Срок', location: '', date: '2027-01-29'};

  test('keeps an unchanged event', () => {
    expect(diffCalendarEvents([{...event, id: '1'}], [event])).toEqual({
      missingEvents: [],
      obsoleteIds: [],
    });
  });

  test('replaces a changed event', () => {
    const movedEvent = {...event, date: '2027-02-01'};

    expect(diffCalendarEvents([{...event, id: '1'}], [movedEvent])).toEqual({
      missingEvents: [movedEvent],
      obsoleteIds: ['1'],
    });
  });

  test('removes a duplicate', () => {
    const existingEvents = ['1', '2'].map(id => ({...event, id}));

    expect(diffCalendarEvents(existingEvents, [event]).obsoleteIds).toEqual([
      '2',
    ]);
  });
});
