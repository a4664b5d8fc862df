import {
  Anchor,
  Button,
  Checkbox,
  Group,
  Stack,
  TextInput,
  Title,
} from '@mantine/core';
import {Info} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';

const SignInContactForm = ({step, isSubmitting}) => {
  const {t} = useTranslation();
  const handleSubmit = event => {
    event.preventDefault();
    step.sendCode();
  };

  return (
    <Stack component="form" noValidate onSubmit={handleSubmit}>
      <Title order={2} fz="xl">
        {t('auth.contact.title')}
      </Title>
      {step.noticeText && (
        <Notice tone="info" icon={Info}>
          {step.noticeText}
        </Notice>
      )}
      <TextInput
        autoFocus
        name="contact"
        autoComplete="username"
        autoCapitalize="none"
        inputMode="email"
        spellCheck={false}
        label={t('auth.contact.label')}
        placeholder={t('auth.contact.placeholder')}
        value={step.contactText}
        error={step.contactErrorText}
        onChange={event => step.setContactText(event.target.value)}
      />
      <Checkbox
        label={t('auth.contact.consent')}
        checked={step.hasConsent}
        error={step.consentErrorText}
        onChange={event => step.setHasConsent(event.target.checked)}
      />
      <Button type="submit" loading={isSubmitting}>
        {t('auth.contact.submit')}
      </Button>
      <Group justify="center" gap="0 1rem">
        <Anchor href={step.consentUrl} target="_blank" size="sm" py={6}>
          {t('auth.contact.consentLink')}
        </Anchor>
        <Anchor href={step.privacyUrl} target="_blank" size="sm" py={6}>
          {t('auth.contact.privacyLink')}
        </Anchor>
      </Group>
    </Stack>
  );
};

export default SignInContactForm;
