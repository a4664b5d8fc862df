import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {IconButton, ThemedText, Touchable} from '~components/Common';
import useTheme from '~theme/useTheme';
import FieldBox from './FieldBox';
import FieldLayout from './FieldLayout';

/** Looks like an input and opens a picker. `children`, such as an inline picker, follow the box. */
const PickerButton = ({
  label,
  icon: Icon,
  text,
  placeholder,
  hint,
  errorText,
  isOpen,
  onPress,
  onClear,
  children,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const shownText = text || (placeholder ?? t('common.notSet'));

  const handlePress = () => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <FieldLayout label={label} hint={hint} errorText={errorText}>
      <FieldBox isFocused={isOpen} hasError={Boolean(errorText)}>
        <Touchable
          aria-label={`${label}: ${shownText}`}
          onPress={handlePress}
          style={styles.button}>
          {Icon && (
            <Icon size={18} color={text ? colors.text : colors.secondaryText} />
          )}
          <ThemedText
            color={text ? 'text' : 'secondaryText'}
            style={styles.text}>
            {shownText}
          </ThemedText>
          {!Icon && <ChevronDown size={18} color={colors.secondaryText} />}
        </Touchable>
        {onClear && text ? (
          <IconButton
            icon={X}
            color="secondaryText"
            label={`${t('common.clear')}: ${label}`}
            onPress={onClear}
          />
        ) : null}
      </FieldBox>
      {children}
    </FieldLayout>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  text: {flex: 1},
});

export default PickerButton;
