import {useTaskTemplateForm} from '@smetka/core/hooks/tasks/useTaskTemplateForm';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {IconButton, SyncStatusLabel, TextButton} from '~components/Common';
import {
  CheckboxField,
  FieldLayout,
  FormScreen,
  TextField,
  TitleField,
} from '~components/Form';
import useShowMenu from '~hooks/useShowMenu';

const StepRow = ({step}) => {
  const {t} = useTranslation();
  const showMenu = useShowMenu();
  const handleMenu = () => {
    Keyboard.dismiss();
    showMenu(step.label, step.getMenuItems());
  };
  return (
    <View style={styles.step}>
      <TitleField
        name={step.name}
        aria-label={step.label}
        placeholder={step.label}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={step.insertNext}
        style={styles.stepField}
      />
      <IconButton
        icon={EllipsisVertical}
        color="secondaryText"
        label={t('common.actionsFor', {name: step.label})}
        onPress={handleMenu}
        style={styles.stepMenu}
      />
    </View>
  );
};

const TaskTemplateEditScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const editor = useTaskTemplateForm({
    ...route.params,
    onClose: () => navigation.goBack(),
  });
  const {form, template, steps, deleteTemplate} = editor;
  return (
    <FormScreen
      form={form}
      title={editor.title}
      actions={
        deleteTemplate && (
          <IconButton
            icon={Trash}
            variant="header"
            label={t('common.delete')}
            onPress={deleteTemplate}
          />
        )
      }>
      {template?.failed_entry && <SyncStatusLabel record={template} />}
      <TextField
        name="name"
        nextName={steps[0].name}
        label={t('tasks.templates.name')}
        placeholder={t('tasks.templates.namePlaceholder')}
        autoFocus={form.isNew}
        selectTextOnFocus={form.isNew}
      />
      <FieldLayout label={t('tasks.templates.steps')}>
        {steps.map(step => (
          <StepRow key={step.id} step={step} />
        ))}
        {editor.canAddStep && (
          <TextButton
            icon={Plus}
            label={t('tasks.templates.addStep')}
            onPress={editor.addStep}
            style={styles.addStep}
          />
        )}
      </FieldLayout>
      <CheckboxField
        name="is_client_visible"
        label={t('tasks.templates.isClientVisible')}
      />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  step: {flexDirection: 'row', alignItems: 'flex-start'},
  stepField: {flex: 1},
  stepMenu: {marginTop: 4, marginRight: -10},
  addStep: {alignSelf: 'flex-start'},
});

export default TaskTemplateEditScreen;
