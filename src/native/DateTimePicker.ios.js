// The iOS date and time picker. It is inline, because iOS refuses a second Modal over a sheet.
import {useState} from 'react';
import {Button, StyleSheet, View} from 'react-native';
import NativePicker from '@react-native-community/datetimepicker';
import {COLORS, MIN_TOUCH_SIZE, RADII} from '@smetka/core/tokens';
import {LOCALES} from '@smetka/domain/dateFormats';
import {scrollIntoView} from '~components/Layout/scrollIntoView';

/** `onChange` receives each value that the wheels stop at, before it is confirmed or cancelled. */
const DateTimePicker = ({
  mode,
  value,
  language,
  isDark,
  title,
  confirmLabel,
  cancelLabel,
  onChange,
  onConfirm,
  onCancel,
}) => {
  const [draftValue, setDraftValue] = useState(value);
  const themeName = isDark ? 'dark' : 'light';
  const colors = COLORS[themeName];

  const handleValueChange = (_event, date) => {
    setDraftValue(date);
    onChange?.(date);
  };

  return (
    <View
      onLayout={({currentTarget}) => scrollIntoView(currentTarget)}
      style={[styles.container, {backgroundColor: colors.neutralBackground}]}>
      <NativePicker
        accessibilityLabel={title}
        mode={mode}
        display="spinner"
        value={draftValue}
        locale={LOCALES[language]}
        themeVariant={themeName}
        textColor={colors.text}
        onValueChange={handleValueChange}
        style={styles.picker}
      />
      <View style={styles.actions}>
        <Button
          title={cancelLabel}
          color={colors.secondaryText}
          onPress={onCancel}
        />
        <Button
          title={confirmLabel}
          color={colors.primary}
          onPress={() => onConfirm(draftValue)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {marginVertical: 8, borderRadius: RADII.card, overflow: 'hidden'},
  picker: {alignSelf: 'center'},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    padding: 8,
  },
});

export default DateTimePicker;
