import {
  Anchor,
  Button,
  Group,
  PinInput,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import {CODE_LENGTH} from '@smetka/core/hooks/auth/useSignIn';
import {CircleAlert} from 'lucide-react';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import classes from './SignInCodeForm.module.css';

const SignInCodeForm = ({step, isSubmitting}) => {
  const {t} = useTranslation();
  const [code, setCode] = useState('');
  const firstDigitRef = useRef(null);

  // The next code is typed over the rejected one.
  useEffect(() => {
    if (step.errorText) {
      firstDigitRef.current.focus();
    }
  }, [step.errorText]);

  const handleChange = typedCode => {
    setCode(typedCode);
    step.clearError();
    // Typing over a rejected code would otherwise spend an attempt on each digit.
    if (typedCode.length === CODE_LENGTH && code.length < CODE_LENGTH) {
      step.submitCode(typedCode);
    }
  };
  const handleSubmit = event => {
    event.preventDefault();
    step.submitCode(code);
  };
  const handleResend = () => {
    setCode('');
    step.resendCode();
  };

  return (
    <Stack component="form" noValidate onSubmit={handleSubmit}>
      <div>
        <Title order={2} fz="xl" mb={6}>
          {step.title}
        </Title>
        <Text size="sm" c="dimmed">
          {step.sentText} ·{' '}
          <Anchor
            component="button"
            type="button"
            inherit
            fw={600}
            className={classes.editButton}
            onClick={step.editContact}>
            {t('common.edit')}
          </Anchor>
        </Text>
      </div>
      <PinInput
        ref={firstDigitRef}
        autoFocus
        oneTimeCode
        type="number"
        placeholder=""
        length={CODE_LENGTH}
        gap={8}
        aria-label={t('auth.code.label')}
        getInputProps={index => ({
          'aria-label': t('web.codeDigit', {number: index + 1}),
        })}
        classNames={{pinInput: classes.cell, input: classes.input}}
        value={code}
        error={Boolean(step.errorText)}
        onChange={handleChange}
      />
      {step.errorText && (
        <Group role="alert" c="danger" gap={8} wrap="nowrap">
          <CircleAlert size={16} />
          {step.errorText}
        </Group>
      )}
      <Button type="submit" loading={isSubmitting} disabled={step.isLocked}>
        {t('auth.code.submit')}
      </Button>
      {step.resendWaitText ? (
        <Text size="sm" c="dimmed" ta="center">
          {step.resendWaitText}
        </Text>
      ) : (
        <Button variant="subtle" onClick={handleResend}>
          {t('auth.code.resend')}
        </Button>
      )}
    </Stack>
  );
};

export default SignInCodeForm;
