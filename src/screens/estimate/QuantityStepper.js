import {MIN_TOUCH_SIZE, RADII} from '@smetka/core/tokens';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ThemedTextInput, Touchable} from '~components/Common';
import {getInputTypography} from '~theme/typography';
import useTheme from '~theme/useTheme';

const MAX_INPUT_FONT_SCALE = 1.3;
const MAX_VISIBLE_CHARACTER_COUNT = 8;
const CHARACTER_WIDTH = 12;

/** The typed quantity of the item `name`, between buttons that call `onStep` with -1 and 1. */
const QuantityStepper = ({name, value, hasError, onChangeText, onStep}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const inputWidth =
    Math.min(value.length, MAX_VISIBLE_CHARACTER_COUNT) * CHARACTER_WIDTH;
  const renderButton = (Icon, label, step) => (
    <Touchable
      aria-label={`${label}: ${name}`}
      onPress={() => onStep(step)}
      style={styles.button}>
      <Icon size={18} color={colors.text} />
    </Touchable>
  );
  return (
    <View
      style={[
        styles.stepper,
        {borderColor: hasError ? colors.danger : colors.accent},
      ]}>
      {renderButton(Minus, t('estimate.picker.decrease'), -1)}
      <ThemedTextInput
        aria-label={`${t('estimate.line.quantity')}: ${name}`}
        value={value}
        onChangeText={onChangeText}
        inputMode="decimal"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        style={[styles.input, {color: colors.text, width: inputWidth}]}
      />
      {renderButton(Plus, t('estimate.picker.increase'), 1)}
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', borderRadius: RADII.control, borderWidth: 1},
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    ...getInputTypography('bodyStrong'),
    minWidth: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
  },
});

export default QuantityStepper;
