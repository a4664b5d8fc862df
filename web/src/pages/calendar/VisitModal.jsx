import {Anchor, Checkbox, Group, Input} from '@mantine/core';
import {useVisitForm} from '@smetka/core/hooks/calendar/useVisitForm';
import {TriangleAlert} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {Link, useMatch} from 'react-router';
import FormModal from '../../components/FormModal';
import Notice from '../../components/Notice';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import CheckboxField from '../../components/fields/CheckboxField';
import DateField from '../../components/fields/DateField';
import FieldRow from '../../components/fields/FieldRow';
import OrderField from '../../components/fields/OrderField';
import TimeField from '../../components/fields/TimeField';

const ReminderFields = ({
  control,
  options,
  hasCustomReminder,
  hint,
  errorText,
}) => {
  const {t} = useTranslation();
  return (
    <>
      <Input.Wrapper
        size="md"
        role="group"
        aria-label={t('visits.reminders.label')}
        label={t('visits.reminders.label')}
        labelElement="div"
        description={hint ?? t('visits.reminders.phoneHint')}
        error={errorText}>
        <Group gap="0.5rem 1.25rem" py={6}>
          {options.map(({key, label, isSelected, onToggle}) => (
            <Checkbox
              key={key}
              label={label}
              checked={isSelected}
              onChange={onToggle}
            />
          ))}
        </Group>
      </Input.Wrapper>
      {hasCustomReminder && (
        <FieldRow>
          <DateField
            control={control}
            name="reminder_date"
            label={t('visits.reminders.customDate')}
          />
          <TimeField
            control={control}
            name="reminder_time"
            label={t('visits.reminders.customTime')}
          />
        </FieldRow>
      )}
    </>
  );
};

/** The props are the options of useVisitForm. */
const VisitModal = props => {
  const {t} = useTranslation();
  const editor = useVisitForm(props);
  const {form, visit} = editor;
  const {control} = form;
  const isOnOrderPage = useMatch('/orders/:orderId');

  return (
    <FormModal
      form={form}
      title={editor.title}
      onClose={props.onClose}
      onDelete={editor.deleteVisit}>
      {visit && <SyncStatusLabel record={visit} />}
      <div>
        <OrderField
          control={control}
          name="order_id"
          label={t('visits.editor.order')}
        />
        {visit && !isOnOrderPage && (
          <Anchor
            component={Link}
            to={`/orders/${visit.order_id}`}
            size="sm"
            fw={600}
            c="warning"
            display="inline-block"
            pt={8}>
            {t('visits.editor.openOrder')}
          </Anchor>
        )}
      </div>
      <FieldRow>
        <DateField
          control={control}
          name="date"
          label={t('visits.editor.date')}
        />
        {editor.hasEndDate && (
          <DateField
            control={control}
            name="end_date"
            label={t('visits.editor.endDate')}
          />
        )}
      </FieldRow>
      <FieldRow>
        <TimeField
          control={control}
          name="start_time"
          label={t('visits.editor.start')}
          data-autofocus={props.orderId && ''}
        />
        <TimeField
          control={control}
          name="end_time"
          label={t('visits.editor.end')}
          description={editor.durationText}
        />
      </FieldRow>
      <CheckboxField
        control={control}
        name="has_end_date"
        label={t('visits.editor.hasEndDate')}
      />
      {editor.warningText && (
        <Notice tone="warning" icon={TriangleAlert}>
          {editor.warningText}
        </Notice>
      )}
      <ReminderFields control={control} {...editor.reminders} />
    </FormModal>
  );
};

export default VisitModal;
