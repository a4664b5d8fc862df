import {expect, test} from 'vitest';
import {taskSchema, taskTemplateSchema} from '../../src/forms/taskSchemas.js';

const parseTask = values =>
  taskSchema.safeParse({
    title: 'Grout',
    dueKind: 'offset',
    due: '2027-01-18',
    dayCount: '3',
    isBeforeStart: false,
    done: false,
    is_client_visible: false,
    ...values,
  });
const parseSteps = titles =>
  taskTemplateSchema.safeParse({
    name: 'Tiling',
    steps: titles.map(title => ({title})),
    is_client_visible: false,
  });

test('stores days before the start as a negative offset with no date', () => {
  expect(parseTask({isBeforeStart: true}).data).toMatchObject({
    due: null,
    offset_days: -3,
  });
});

test('ignores the day count of a task that has a date', () => {
  expect(parseTask({dueKind: 'date', dayCount: 'x'}).data).toMatchObject({
    due: '2027-01-18',
    offset_days: null,
  });
});

test.each([
  ['', 'required'],
  ['1,5', 'number_not_integer'],
  ['-2', 'number_negative'],
  ['3651', 'number_too_large'],
])('rejects the day count "%s" with %s', (dayCount, expectedCode) => {
  expect(parseTask({dayCount}).error.issues[0]).toMatchObject({
    path: ['dayCount'],
    message: expectedCode,
  });
});

test('drops the blank steps of a template', () => {
  expect(parseSteps([' Prime ', ' ', 'Paint']).data.steps).toEqual([
    'Prime',
    'Paint',
  ]);
});

test.each([
  [[''], 'required'],
  [Array(201).fill('Step'), 'too_many_items:200'],
])(
  'reports an invalid step count at the first step (%#)',
  (titles, expectedCode) => {
    expect(parseSteps(titles).error.issues).toMatchObject([
      {path: ['steps', 0, 'title'], message: expectedCode},
    ]);
  },
);
