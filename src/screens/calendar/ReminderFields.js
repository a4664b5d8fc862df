import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '~components/Common';
import {DateField, FieldLayout, TimeField} from '~components/Form';

/** The props are the result of useVisitReminders. */
const ReminderFields = ({options, hasCustomReminder, hint, errorText}) => {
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
      {hasCustomReminder && (
        <>
          <DateField
            name="reminder_date"
            label={t('visits.reminders.customDate')}
          />
          <TimeField
            name="reminder_time"
            label={t('visits.reminders.customTime')}
          />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginVertical: -3,
  },
});

export default ReminderFields;
