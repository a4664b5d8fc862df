import {Button, Group, Input, Stack} from '@mantine/core';
import {useTaskTemplateForm} from '@smetka/core/hooks/tasks/useTaskTemplateForm';
import {Plus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import FormModal from '../../components/FormModal';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import CheckboxField from '../../components/fields/CheckboxField';
import TextField from '../../components/fields/TextField';
import ActionMenu from '../../components/ActionMenu';

const StepRow = ({control, step}) => {
  const {t} = useTranslation();
  const handleKeyDown = event => {
    if (event.key === 'Enter' && !event.ctrlKey && !event.metaKey) {
      event.preventDefault();
      step.insertNext();
    }
  };
  return (
    <Group gap={4} wrap="nowrap" align="flex-start">
      <TextField
        control={control}
        name={step.name}
        aria-label={step.label}
        placeholder={step.label}
        flex={1}
        onKeyDown={handleKeyDown}
      />
      <ActionMenu
        size={42}
        label={t('common.actionsFor', {name: step.label})}
        getItems={step.getMenuItems}
      />
    </Group>
  );
};

const TaskTemplateModal = ({templateId, orderId, onClose}) => {
  const {t} = useTranslation();
  const editor = useTaskTemplateForm({templateId, orderId, onClose});
  const {form, template} = editor;
  const {control} = form;
  return (
    <FormModal
      form={form}
      title={editor.title}
      size={540}
      onClose={onClose}
      onDelete={editor.deleteTemplate}>
      {template?.failed_entry && <SyncStatusLabel record={template} />}
      <TextField
        control={control}
        name="name"
        label={t('tasks.templates.name')}
        placeholder={t('tasks.templates.namePlaceholder')}
      />
      <Stack gap={6} role="group" aria-label={t('tasks.templates.steps')}>
        <Input.Wrapper
          size="md"
          labelElement="div"
          label={t('tasks.templates.steps')}
          mb={-6}
        />
        {editor.steps.map(step => (
          <StepRow key={step.id} control={control} step={step} />
        ))}
        {editor.canAddStep && (
          <Button
            variant="default"
            mr="auto"
            leftSection={<Plus size={18} />}
            onClick={editor.addStep}>
            {t('tasks.templates.addStep')}
          </Button>
        )}
      </Stack>
      <CheckboxField
        control={control}
        name="is_client_visible"
        label={t('tasks.templates.isClientVisible')}
      />
    </FormModal>
  );
};

export default TaskTemplateModal;
