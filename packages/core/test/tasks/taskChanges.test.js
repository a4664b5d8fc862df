import {moveLineByOffset} from '@smetka/domain/estimateLayout';
import {buildOrderGroup, buildTask} from '@smetka/domain/test/builders';
import {expect, test} from 'vitest';
import {buildTaskChanges, buildTemplateChanges} from '../../src/taskChanges.js';

const buildGroup = sortKeys =>
  buildOrderGroup({tasks: sortKeys.map(sort => buildTask({sort}))});

test('appends the steps of a template with its client visibility', () => {
  const changes = buildTemplateChanges(buildGroup([1, 5]), {
    steps: ['Prime', 'Paint'],
    is_client_visible: true,
  });

  expect(changes).toMatchObject([
    {op: 'insert', fields: {title: 'Prime', sort: 6, is_client_visible: true}},
    {op: 'insert', fields: {title: 'Paint', sort: 7, is_client_visible: true}},
  ]);
});

test('updates only the sort key of a moved task', () => {
  const group = buildGroup([1, 2, 3]);
  const movedId = group.tasks[2].id;

  const changes = buildTaskChanges(group, tasks =>
    moveLineByOffset(tasks, movedId, -1),
  );

  expect(changes.map(({record, fields}) => [record.id, fields])).toEqual([
    [movedId, {sort: 1.5}],
  ]);
});
