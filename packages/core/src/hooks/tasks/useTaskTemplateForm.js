import {MAX_TEMPLATE_STEP_COUNT} from '@smetka/domain/limits';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {taskTemplateSchema} from '../../forms/taskSchemas.js';
import {
  selectOrderGroup,
  selectRecord,
} from '../../redux/selectors/recordSelectors.js';
import {getListedTasks} from '../../redux/selectors/taskSelectors.js';
import {useEditorDelete} from '../useEditorDelete.js';
import {useFeedback} from '../useFeedback.js';
import {useRecordForm} from '../useRecordForm.js';
import {buildRowMenuItems} from './rowMenuItems.js';

function getFormValues(template, group) {
  const titles =
    template?.steps ??
    (group ? getListedTasks(group).map(task => task.title) : []);
  return {
    name: template?.name ?? group?.order.title ?? '',
    steps: (titles.length > 0 ? titles : ['']).map(title => ({title})),
    is_client_visible: template?.is_client_visible ?? false,
  };
}

/** The editor of a task template. With `orderId`, a new template starts from that order's tasks. */
export function useTaskTemplateForm({templateId, orderId, onClose}) {
  const {t} = useTranslation();
  const {showMessage} = useFeedback();
  const template = useSelector(state =>
    selectRecord(state, 'task_templates', {id: templateId}),
  );
  const group = useSelector(state => selectOrderGroup(state, orderId));

  const form = useRecordForm({
    table: 'task_templates',
    record: template,
    schema: taskTemplateSchema,
    getFormValues: values => getFormValues(values, group),
    onSaved(_templateId, {name}) {
      showMessage({text: t('tasks.templates.saved', {name})});
      onClose();
    },
  });
  const stepArray = useFieldArray({control: form.control, name: 'steps'});
  const deleteRecord = useEditorDelete({
    table: 'task_templates',
    form,
    onClose,
  });
  const stepCount = stepArray.fields.length;
  const canAddStep = stepCount < MAX_TEMPLATE_STEP_COUNT;

  const insertStep = index =>
    canAddStep && stepArray.insert(index, {title: ''});
  const removeStep = index =>
    stepCount > 1 ? stepArray.remove(index) : stepArray.replace([{title: ''}]);
  const deleteTemplate = () =>
    deleteRecord({
      title: t('common.deleteQuestion', {name: template.name}),
      message: t('tasks.templates.deleteMessage'),
    });

  return {
    form,
    template,
    title: t(
      form.isNew ? 'tasks.templates.newTitle' : 'tasks.templates.single',
    ),
    steps: stepArray.fields.map(({id}, index) => ({
      id,
      name: `steps.${index}.title`,
      label: t('tasks.templates.step', {number: index + 1}),
      insertNext: () => insertStep(index + 1),
      getMenuItems: () =>
        buildRowMenuItems(t, {
          isFirst: index === 0,
          isLast: index === stepCount - 1,
          onMove: offset => stepArray.move(index, index + offset),
          onDelete: () => removeStep(index),
        }),
    })),
    canAddStep,
    addStep: () => insertStep(stepCount),
    deleteTemplate: template && deleteTemplate,
  };
}
