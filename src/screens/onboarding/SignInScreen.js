import {useSignIn} from '@smetka/core/hooks/auth/useSignIn';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {LogoMark, ThemedText} from '~components/Common';
import {Screen, ScreenHeader, ScreenScroll} from '~components/Layout';
import CodeForm from './CodeForm';
import ContactForm from './ContactForm';

// With less height than this above the keyboard, the headline is hidden so that the form fits.
const MIN_HEADLINE_HEIGHT = 620;

const SignInScreen = () => {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const keyboardHeight = useKeyboardState(state => state.height);
  const {contactStep, codeStep, isSubmitting} = useSignIn();
  const hasHeadline = height - keyboardHeight >= MIN_HEADLINE_HEIGHT;
  return (
    <Screen>
      <ScreenHeader>
        <View style={[styles.brand, hasHeadline && styles.spacedBrand]}>
          <LogoMark size={44} />
          <ThemedText variant="amount" color="headerText" role="heading">
            {t('common.appName')}
          </ThemedText>
        </View>
        {hasHeadline && (
          <View style={styles.headline}>
            <ThemedText variant="title" color="headerText">
              {t('auth.headline')}
            </ThemedText>
            <ThemedText color="headerSecondaryText">
              {t('auth.tagline')}
            </ThemedText>
          </View>
        )}
      </ScreenHeader>
      <ScreenScroll canRefresh={false}>
        {codeStep ? (
          <CodeForm step={codeStep} isSubmitting={isSubmitting} />
        ) : (
          <ContactForm step={contactStep} isSubmitting={isSubmitting} />
        )}
      </ScreenScroll>
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: {flexDirection: 'row', alignItems: 'center', gap: 10},
  spacedBrand: {marginTop: 20},
  headline: {gap: 6, paddingTop: 6, paddingBottom: 14},
});

export default SignInScreen;
