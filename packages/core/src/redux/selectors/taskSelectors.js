// Tasks in their order, the tasks that are due, and task templates.
import {createSelector} from '@reduxjs/toolkit';
import {compareValues, groupBy, sortBy} from '@smetka/domain/collections';
import {listScheduleItems} from '@smetka/domain/device/scheduleItems';
import {MIN_DATE} from '@smetka/domain/limits';
import {normalizeText} from '@smetka/domain/text';
import {memoizeByObject} from '../../memoize.js';
import {selectToday} from '../reducers/todaySlice.js';
import {
  getListedRecords,
  selectListedOrderGroups,
  selectListedTaskTemplates,
} from './recordSelectors.js';

/** Returns the tasks of an order group, ordered by `sort`, then `id`. */
export const getListedTasks = memoizeByObject(group =>
  [...getListedRecords(group, 'tasks')].sort(
    (left, right) => left.sort - right.sort || compareValues(left.id, right.id),
  ),
);

const getDatedTaskRows = memoizeByObject(group =>
  group.tasks.some(task => !task.done)
    ? listScheduleItems(
        [{order: group.order, visits: [], tasks: getListedTasks(group)}],
        MIN_DATE,
      )
        .filter(({kind}) => kind === 'task')
        .map(({task, order, date}) => ({id: task.id, task, order, date}))
    : [],
);

/** Returns `{id, task, order, date}` for each open task that is due today or overdue, most overdue first. */
export const selectDueTaskRows = createSelector(
  [selectListedOrderGroups, selectToday],
  (groups, today) => {
    const rowsByDate = groupBy(
      groups.flatMap(getDatedTaskRows).filter(({date}) => date <= today),
      row => row.date,
    );
    return sortBy([...rowsByDate], ([date]) => date).flatMap(
      ([, rows]) => rows,
    );
  },
);

export const selectSortedTaskTemplates = createSelector(
  [selectListedTaskTemplates],
  templates => sortBy(templates, template => normalizeText(template.name)),
);
