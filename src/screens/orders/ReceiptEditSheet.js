import {useReceiptForm} from '@smetka/core/hooks/orders/useReceiptForm';
import {MIN_TOUCH_SIZE} from '@smetka/core/tokens';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  SegmentedControl,
  StatusBadge,
  SummaryLine,
  Touchable,
} from '~components/Common';
import {AmountField, DateField, FormSheet, TextField} from '~components/Form';

const ReceiptEditSheet = ({navigation, route}) => {
  const {t} = useTranslation();
  const editor = useReceiptForm({
    ...route.params,
    onClose: () => navigation.goBack(),
  });
  return (
    <FormSheet
      form={editor.form}
      title={editor.title}
      summary={editor.outcome && <SummaryLine {...editor.outcome} />}
      onDelete={editor.deleteReceipt}>
      <AmountField
        name="amount_kopecks"
        label={t('orders.receipts.amount')}
        isLarge
        autoFocus
      />
      {editor.shortcuts.length > 0 && (
        <View style={styles.shortcuts}>
          {editor.shortcuts.map(({label, isSelected, onPress}) => (
            <Touchable key={label} onPress={onPress} style={styles.shortcut}>
              <StatusBadge
                label={label}
                tone={isSelected ? 'warning' : 'neutral'}
              />
            </Touchable>
          ))}
        </View>
      )}
      {!editor.isRefund && (
        <SegmentedControl
          label={t('orders.receipts.kind')}
          options={editor.kindOptions}
          value={editor.kind}
          onChange={editor.chooseKind}
        />
      )}
      <DateField name="date" label={t('orders.form.date')} />
      <TextField
        name="note"
        label={t('orders.receipts.note')}
        placeholder={t('orders.receipts.notePlaceholder')}
      />
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginVertical: -10,
  },
  shortcut: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});

export default ReceiptEditSheet;
