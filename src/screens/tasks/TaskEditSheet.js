import {useTaskForm} from '@smetka/core/hooks/tasks/useTaskForm';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  Notice,
  SegmentedControl,
  SyncStatusLabel,
  TextButton,
} from '~components/Common';
import {
  CheckboxField,
  ChoiceField,
  DateField,
  FormSheet,
  TextField,
  TitleField,
} from '~components/Form';

const DueFields = ({due}) => {
  const {t} = useTranslation();
  const isOffset = due.kind === 'offset';
  const offsetLabel = t(
    due.isOffsetLocked
      ? 'tasks.due.switchToOffsetLocked'
      : 'tasks.due.switchToOffset',
  );
  return (
    <>
      {due.kind === 'date' ? (
        <>
          <DateField
            name="due"
            label={t('tasks.due.label')}
            placeholder={t('tasks.due.none')}
            isOptional
          />
          <SegmentedControl
            label={t('tasks.due.shortcuts')}
            options={due.dateOptions}
            value={due.date}
            onChange={due.toggleDate}
          />
        </>
      ) : (
        <>
          <TextField
            name="dayCount"
            label={t('tasks.due.dayCount')}
            inputMode="numeric"
            selectTextOnFocus
          />
          <ChoiceField
            isLabelHidden
            name="isBeforeStart"
            label={t('tasks.due.direction')}
            hint={due.offsetHint}
            options={due.directionOptions}
          />
        </>
      )}
      <TextButton
        icon={isOffset ? Calendar : CalendarSync}
        label={isOffset ? t('tasks.due.switchToDate') : offsetLabel}
        onPress={() => due.changeKind(isOffset ? 'date' : 'offset')}
        style={styles.kindButton}
      />
    </>
  );
};

const TaskEditSheet = ({navigation, route: {params}}) => {
  const {t} = useTranslation();
  const editor = useTaskForm({...params, onClose: () => navigation.goBack()});
  const {form, task, order} = editor;
  return (
    <FormSheet form={form} title={editor.title} onDelete={editor.deleteTask}>
      {params.isOrderShown && (
        <Notice
          icon={Briefcase}
          tone="neutral"
          text={order.title}
          onPress={() =>
            navigation.popTo('Order', {orderId: order.id, section: 'tasks'})
          }
        />
      )}
      {task?.failed_entry && <SyncStatusLabel record={task} />}
      <TitleField
        name="title"
        label={t('tasks.form.title')}
        placeholder={t('tasks.form.placeholder')}
        hint={editor.addedText}
        autoFocus={form.isNew}
        enterKeyHint={form.isNew ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={form.isNew ? editor.saveAndAddNext : form.submitForm}
      />
      <DueFields due={editor.due} />
      <View>
        <CheckboxField
          name="is_client_visible"
          label={t('tasks.visibility.field')}
        />
        {form.isNew ? (
          <ActionButton
            isCompact
            variant="secondary"
            icon={Plus}
            label={t('tasks.form.addNext')}
            onPress={editor.saveAndAddNext}
            style={styles.addNext}
          />
        ) : (
          <CheckboxField name="done" label={t('tasks.form.isDone')} />
        )}
      </View>
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  kindButton: {alignSelf: 'flex-start', marginTop: -6, marginBottom: -12},
  addNext: {marginTop: 8},
});

export default TaskEditSheet;
