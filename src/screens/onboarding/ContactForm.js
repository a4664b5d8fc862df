import {useLinkActions} from '@smetka/core/hooks/useLinkActions';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  Card,
  CheckboxRow,
  Notice,
  TextButton,
  ThemedText,
} from '~components/Common';
import {FieldError, LabeledInput} from '~components/Form';

const ContactForm = ({step, isSubmitting}) => {
  const {t} = useTranslation();
  const {openUrl} = useLinkActions();
  return (
    <Card style={styles.card}>
      <ThemedText variant="heading" role="heading">
        {t('auth.contact.title')}
      </ThemedText>
      {step.noticeText ? (
        <Notice icon={Info} tone="info" text={step.noticeText} />
      ) : null}
      <LabeledInput
        label={t('auth.contact.label')}
        placeholder={t('auth.contact.placeholder')}
        value={step.contactText}
        onChangeText={step.setContactText}
        errorText={step.contactErrorText}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={step.sendCode}
      />
      <View>
        <CheckboxRow
          label={t('auth.contact.consent')}
          isChecked={step.hasConsent}
          onChange={step.setHasConsent}
        />
        <FieldError text={step.consentErrorText} />
      </View>
      <ActionButton
        label={t('auth.contact.submit')}
        isLoading={isSubmitting}
        onPress={step.sendCode}
      />
      <View style={styles.links}>
        <TextButton
          role="link"
          variant="captionStrong"
          label={t('auth.contact.consentLink')}
          onPress={() => openUrl(step.consentUrl)}
        />
        <TextButton
          role="link"
          variant="captionStrong"
          label={t('auth.contact.privacyLink')}
          onPress={() => openUrl(step.privacyUrl)}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 12, padding: 20, paddingBottom: 8},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 20,
    marginTop: -6,
  },
});

export default ContactForm;
