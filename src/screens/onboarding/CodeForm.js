import {CODE_LENGTH} from '@smetka/core/hooks/auth/useSignIn';
import {RADII} from '@smetka/core/tokens';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform, StyleSheet, View} from 'react-native';
import {OtpInput} from 'react-native-otp-entry';
import {ActionButton, Card, TextButton, ThemedText} from '~components/Common';
import {FieldError} from '~components/Form';
import useIsNarrow from '~hooks/useIsNarrow';
import {MAX_FONT_SCALE, TYPOGRAPHY} from '~theme/typography';
import useTheme from '~theme/useTheme';

const CodeForm = ({step, isSubmitting}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isNarrow = useIsNarrow();
  const [code, setCode] = useState('');
  const {editContact} = step;

  // This step is not a route, so Android Back would otherwise close the app.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        editContact();
        return true;
      },
    );
    return () => subscription.remove();
  }, [editContact]);

  const handleTextChange = text => {
    setCode(text);
    step.clearError();
    if (text.length === CODE_LENGTH) {
      step.submitCode(text);
    }
  };

  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <ThemedText variant="heading" role="heading">
          {step.title}
        </ThemedText>
        <View style={styles.sentRow}>
          <ThemedText
            variant="caption"
            color="secondaryText"
            style={styles.sentText}>
            {/* A phone number takes its own line, or it would wrap at a hyphen. */}
            {isNarrow ? step.sentText.replace(' +', '\n+') : step.sentText}
          </ThemedText>
          <TextButton
            variant="captionStrong"
            label={t('common.edit')}
            onPress={editContact}
          />
        </View>
      </View>
      <OtpInput
        numberOfDigits={CODE_LENGTH}
        type="numeric"
        focusColor={step.errorText ? colors.danger : colors.accent}
        onTextChange={handleTextChange}
        textProps={{maxFontSizeMultiplier: MAX_FONT_SCALE}}
        textInputProps={{
          'aria-label': t('auth.code.label'),
          autoComplete: 'one-time-code',
          testID: 'code-input',
        }}
        theme={{
          containerStyle: styles.digits,
          pinCodeContainerStyle: {
            ...styles.digit,
            borderColor: step.errorText ? colors.danger : colors.controlBorder,
          },
          pinCodeTextStyle: {...TYPOGRAPHY.title, color: colors.text},
        }}
      />
      <FieldError text={step.errorText} />
      <ActionButton
        label={t('auth.code.submit')}
        isLoading={isSubmitting}
        isDisabled={step.isLocked}
        onPress={() => step.submitCode(code)}
      />
      {step.resendWaitText ? (
        <ThemedText variant="caption" color="secondaryText" align="center">
          {step.resendWaitText}
        </ThemedText>
      ) : (
        <TextButton label={t('auth.code.resend')} onPress={step.resendCode} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 16, padding: 20},
  titles: {marginBottom: -12},
  sentRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    marginTop: -6,
  },
  sentText: {flexShrink: 1, paddingVertical: 8},
  digits: {gap: 8},
  digit: {flex: 1, width: 'auto', height: 56, borderRadius: RADII.control},
});

export default CodeForm;
