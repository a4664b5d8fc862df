// The changes that add and reorder an order's tasks. Tasks are ordered like the lines of an estimate with one section.
import {indexById} from '@smetka/domain/collections';
import {appendLines} from '@smetka/domain/estimateLayout';
import {createInsert, createUpdate} from './changes.js';
import {getListedTasks} from './redux/selectors/taskSelectors.js';

function createTaskInsert(
  order,
  {title, due, offset_days, done, sort, is_client_visible},
) {
  return createInsert('tasks', {
    order_id: order.id,
    title,
    due,
    offset_days,
    done,
    sort,
    is_client_visible,
  });
}

/**
 * Returns the changes that give the tasks the order of `arrangeTasks(tasks)`. An unknown task is inserted with a new id.
 * @param {(tasks: object[]) => object[]} arrangeTasks See @smetka/domain/estimateLayout.
 */
export function buildTaskChanges(group, arrangeTasks) {
  const tasks = getListedTasks(group);
  const tasksById = indexById(tasks);
  return arrangeTasks(tasks)
    .filter(task => task !== tasksById.get(task.id))
    .map(task =>
      tasksById.has(task.id)
        ? createUpdate('tasks', tasksById.get(task.id), {sort: task.sort})
        : createTaskInsert(group.order, task),
    );
}

/** Returns the changes that add `newTasks` after the order's other tasks. */
export function buildNewTaskChanges(group, newTasks) {
  return buildTaskChanges(group, tasks => appendLines(tasks, newTasks));
}

export function buildTemplateChanges(group, {steps, is_client_visible}) {
  return buildNewTaskChanges(
    group,
    steps.map(title => ({title, is_client_visible})),
  );
}
