import {useVisitForm} from '@smetka/core/hooks/calendar/useVisitForm';
import {usePlan} from '@smetka/core/hooks/usePlan';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Notice,
  SyncStatusLabel,
  TextButton,
  ThemedText,
} from '~components/Common';
import {CheckboxField, DateField, FormSheet, TimeField} from '~components/Form';
import OrderField from '~components/Orders/OrderField';
import PickerPair from './PickerPair';
import ReminderFields from './ReminderFields';

const VisitEditSheet = ({navigation, route}) => {
  const {t} = useTranslation();
  const {runWithOrderSlot} = usePlan();
  const scrollRef = useRef(null);
  const {hasDragHint, ...params} = route.params ?? {};
  const editor = useVisitForm({...params, onClose: () => navigation.goBack()});

  // popTo returns to the order card under the sheet, or replaces the sheet with a new card.
  const openOrder = () =>
    navigation.popTo('Order', {orderId: params.orderId, section: 'visits'});
  const createOrder = () => {
    editor.form.allowLeave();
    navigation.replace('OrderEdit', {draftVisit: editor.getDraftVisit()});
  };

  return (
    <FormSheet
      form={editor.form}
      title={editor.title}
      scrollRef={scrollRef}
      onDelete={editor.deleteVisit}>
      {editor.visit && <SyncStatusLabel record={editor.visit} />}
      <View>
        <OrderField name="order_id" label={t('visits.editor.order')} />
        {editor.visit && (
          <TextButton
            icon={ArrowUpRight}
            variant="chip"
            label={t('visits.editor.openOrder')}
            onPress={openOrder}
            style={styles.orderLink}
          />
        )}
        {!params.orderId && (
          <TextButton
            icon={Plus}
            variant="chip"
            label={t('visits.editor.createOrder')}
            onPress={() => runWithOrderSlot(createOrder)}
            style={styles.orderLink}
          />
        )}
      </View>
      <DateField name="date" label={t('visits.editor.date')} />
      <View>
        <PickerPair>
          <TimeField name="start_time" label={t('visits.editor.start')} />
          <TimeField
            name="end_time"
            label={t('visits.editor.end')}
            hint={editor.durationText}
          />
        </PickerPair>
        <CheckboxField
          name="has_end_date"
          label={t('visits.editor.hasEndDate')}
        />
      </View>
      {editor.hasEndDate && (
        <DateField name="end_date" label={t('visits.editor.endDate')} />
      )}
      {editor.warningText && (
        <Notice icon={TriangleAlert} text={editor.warningText} />
      )}
      <ReminderFields
        {...editor.reminders}
        onExpand={() => scrollRef.current.scrollToEnd()}
      />
      {hasDragHint && (
        <ThemedText variant="caption" color="secondaryText">
          {t('calendar.dragHint')}
        </ThemedText>
      )}
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  orderLink: {alignSelf: 'flex-start', marginBottom: -12},
});

export default VisitEditSheet;
