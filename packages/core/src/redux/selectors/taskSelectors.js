// Tasks in their order, the tasks that are due, and task templates.
import {createSelector} from '@reduxjs/toolkit';
import {
  compareValues,
  concatArrays,
  groupBy,
  sortBy,
} from '@smetka/domain/collections';
import {listScheduleItems} from '@smetka/domain/device/scheduleItems';
import {MIN_DATE} from '@smetka/domain/limits';
import {normalizeText} from '@smetka/domain/text';
import {memoizeByObject} from '../../memoize.js';
import {selectToday} from '../reducers/todaySlice.js';
import {createChunkedSelector} from './chunkedSelector.js';
import {
  getListedRecords,
  selectListedGroupChunks,
  selectListedTaskTemplates,
} from './recordSelectors.js';

const compareTasks = (left, right) =>
  left.sort - right.sort || compareValues(left.id, right.id);

/** Returns the tasks of an order group, ordered by `sort`, then `id`. */
export const getListedTasks = memoizeByObject(group =>
  [...getListedRecords(group, 'tasks')].sort(compareTasks),
);

const isOpenTask = task => !task.done;

const selectUnsortedDueTaskRows = createChunkedSelector(
  [selectListedGroupChunks, selectToday],
  (groups, today) =>
    listScheduleItems(
      groups.map(group => ({
        order: group.order,
        visits: [],
        tasks: getListedRecords(group, 'tasks')
          .filter(isOpenTask)
          .sort(compareTasks),
      })),
      MIN_DATE,
      today,
    ).filter(({kind}) => kind === 'task'),
);

/** Returns `{id, task, order, date}` for each open task that is due today or overdue, most overdue first. */
export const selectDueTaskRows = createSelector(
  [selectUnsortedDueTaskRows],
  rows => {
    const rowsByDate = groupBy(rows, row => row.date);
    return concatArrays(
      [...rowsByDate.keys()].sort().map(date => rowsByDate.get(date)),
    );
  },
);

export const selectSortedTaskTemplates = createSelector(
  [selectListedTaskTemplates],
  templates => sortBy(templates, template => normalizeText(template.name)),
);
