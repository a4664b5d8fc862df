import {Anchor, Box, Checkbox, Group, Input} from '@mantine/core';
import {useVisitForm} from '@smetka/core/hooks/calendar/useVisitForm';
import {usePlan} from '@smetka/core/hooks/usePlan';
import {TriangleAlert} from 'lucide-react';
import {useState} from 'react';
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
import OrderModal from '../orders/OrderModal';

/** A link beside the order field's label, where the open list of orders does not cover it. */
const OrderAction = props => (
  <Anchor
    size="sm"
    fw={600}
    pos="absolute"
    top={0}
    right={0}
    py={3}
    {...props}
  />
);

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
  const {runWithOrderSlot} = usePlan();
  const [orderProps, setOrderProps] = useState(null);
  const createOrder = () =>
    runWithOrderSlot(() => setOrderProps({draftVisit: editor.getDraftVisit()}));

  if (orderProps) {
    return <OrderModal {...orderProps} onClose={props.onClose} />;
  }
  return (
    <FormModal
      form={form}
      title={editor.title}
      onClose={props.onClose}
      onDelete={editor.deleteVisit}>
      {visit && <SyncStatusLabel record={visit} />}
      <Box pos="relative">
        {visit && !isOnOrderPage && (
          <OrderAction component={Link} to={`/orders/${visit.order_id}`}>
            {t('visits.editor.openOrder')}
          </OrderAction>
        )}
        {!props.orderId && (
          <OrderAction component="button" type="button" onClick={createOrder}>
            {t('visits.editor.createOrder')}
          </OrderAction>
        )}
        <OrderField
          control={control}
          name="order_id"
          label={t('visits.editor.order')}
        />
      </Box>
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
