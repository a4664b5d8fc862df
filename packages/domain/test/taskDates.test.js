import {expect, test} from 'vitest';
import {getTaskDueDate} from '../src/taskDates.js';
import {buildOrder, buildTask} from './builders.js';

test.each([
  [3, '2027-01-30', '2027-02-02'],
  [0, '2027-01-30', '2027-01-30'],
  [3, null, '2027-01-20'],
  [null, '2027-01-30', '2027-01-20'],
])(
  'offset_days %s with start_date %s is due on %s',
  (offsetDays, startDate, expectedDate) => {
    const task = buildTask({due: '2027-01-20', offset_days: offsetDays});

    expect(getTaskDueDate(task, buildOrder({start_date: startDate}))).toBe(
      expectedDate,
    );
  },
);
