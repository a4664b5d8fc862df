import {SPACING} from '@smetka/core/tokens';
import {useState} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {ActionButton} from '~components/Common';
import {ScreenFooter, ScreenHeader} from '~components/Layout';
import useTheme from '~theme/useTheme';
import useLeaveGuard from './useLeaveGuard';

// The height reserved for the error under the focused field.
const FIELD_CLEARANCE = 48;

/** The root of a full-screen editor. It keeps the focused field and Save above the keyboard. */
const FormScreen = ({form, title, actions, children}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [footerHeight, setFooterHeight] = useState(0);
  useLeaveGuard(form);
  return (
    <FormProvider {...form}>
      <View style={[styles.screen, {backgroundColor: colors.background}]}>
        <ScreenHeader
          hasBackButton
          title={title}

          actions={actions}
        />
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </KeyboardAwareScrollView>
        <KeyboardStickyView
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          <ScreenFooter>
            <ActionButton label={t('common.save')} onPress={form.submitForm} />
          </ScreenFooter>
        </KeyboardStickyView>
      </View>
    </FormProvider>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {gap: 14, padding: SPACING.gutter},
});

export default FormScreen;
