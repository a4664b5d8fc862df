import Check from 'lucide-react-native/icons/check';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '~components/Common';
import {DateField, FieldLayout, TimeField} from '~components/Form';

const CustomReminderFields = ({onExpand}) => {
  const {t} = useTranslation();
  const heightRef = useRef(0);

  const handleLayout = ({nativeEvent}) => {
    const height = Math.round(nativeEvent.layout.height);
    if (height > heightRef.current) {
      onExpand();
    }
    heightRef.current = height;
  };

  return (
    <View onLayout={handleLayout} style={styles.customFields}>
      <DateField
        name="reminder_date"
        label={t('visits.reminders.customDate')}
      />
      <TimeField
        name="reminder_time"
        label={t('visits.reminders.customTime')}
      />
    </View>
  );
};

/** The result of useVisitReminders. `onExpand` reports that the custom fields, or their error, have appeared. */
const ReminderFields = ({
  options,
  hasCustomReminder,
  hint,
  errorText,
  onExpand,
}) => {
  const {t} = useTranslation();

  return (
    <>
      <FieldLayout
        label={t('visits.reminders.label')}
        hint={hint}
        errorText={errorText}>
        <View style={styles.options}>
          {options.map(({key, label, isSelected, onToggle}) => (
            <Chip
              key={key}
              role="checkbox"
              aria-checked={isSelected}
              label={label}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={onToggle}
            />
          ))}
        </View>
      </FieldLayout>
      {hasCustomReminder && <CustomReminderFields onExpand={onExpand} />}
    </>
  );
};

const styles = StyleSheet.create({
  customFields: {gap: 14},
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginVertical: -3,
  },
});

export default ReminderFields;
