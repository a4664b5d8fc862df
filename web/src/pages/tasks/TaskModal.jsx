import {Anchor, Text} from '@mantine/core';
import {useTaskForm} from '@smetka/core/hooks/tasks/useTaskForm';
import {Briefcase} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import ChipGroup from '../../components/ChipGroup';
import FormModal from '../../components/FormModal';
import Notice from '../../components/Notice';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import CheckboxField from '../../components/fields/CheckboxField';
import DateField from '../../components/fields/DateField';
import FieldRow from '../../components/fields/FieldRow';
import SegmentedField from '../../components/fields/SegmentedField';
import SelectField from '../../components/fields/SelectField';
import TextField from '../../components/fields/TextField';

const DueFields = ({control, due}) => {
  const {t} = useTranslation();
  return (
    <>
      <SegmentedField
        control={control}
        name="dueKind"
        label={t('tasks.due.kind')}
        options={due.kindOptions}
        onChange={due.changeKind}
      />
      {due.kind === 'date' ? (
        <>
          <DateField
            control={control}
            name="due"
            label={t('tasks.due.label')}
          />
          <ChipGroup
            label={t('tasks.due.shortcuts')}
            options={due.dateOptions}
            value={due.date}
            onChange={due.toggleDate}
          />
        </>
      ) : (
        <>
          <FieldRow>
            <TextField
              control={control}
              name="dayCount"
              label={t('tasks.due.dayCount')}
              inputMode="numeric"
            />
            <SelectField
              control={control}
              name="isBeforeStart"
              label={t('tasks.due.direction')}
              options={due.directionOptions}
            />
          </FieldRow>
          <Text size="sm" c="dimmed" role="status">
            {due.offsetHint}
          </Text>
        </>
      )}
    </>
  );
};

const TaskModal = ({orderId, taskId, isOrderShown, onClose}) => {
  const {t} = useTranslation();
  const editor = useTaskForm({orderId, taskId, onClose});
  const {form, task} = editor;
  const {control} = form;
  return (
    <FormModal
      form={form}
      title={editor.title}
      onClose={onClose}
      onDelete={editor.deleteTask}>
      {isOrderShown && (
        <Notice icon={Briefcase}>
          <Anchor
            inherit
            component={Link}
            to={`/orders/${orderId}?section=tasks`}>
            {editor.order.title}
          </Anchor>
        </Notice>
      )}
      {task?.failed_entry && <SyncStatusLabel record={task} />}
      <TextField
        control={control}
        name="title"
        label={t('tasks.form.title')}
        placeholder={t('tasks.form.placeholder')}
      />
      <DueFields control={control} due={editor.due} />
      <CheckboxField
        control={control}
        name="is_client_visible"
        label={t('tasks.visibility.field')}
      />
      <CheckboxField
        control={control}
        name="done"
        label={t('tasks.form.isDone')}
      />
    </FormModal>
  );
};

export default TaskModal;
