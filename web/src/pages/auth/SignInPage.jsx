import {Center, Group, Stack} from '@mantine/core';
import {useSignIn} from '@smetka/core/hooks/auth/useSignIn';
import {FileText, MonitorSmartphone, Wallet} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import AuthLayout from './AuthLayout';
import SignInCodeForm from './SignInCodeForm';
import SignInContactForm from './SignInContactForm';

const FEATURES = [
  {icon: FileText, textKey: 'web.features.documents'},
  {icon: Wallet, textKey: 'web.features.money'},
  {icon: MonitorSmartphone, textKey: 'web.features.devices'},
];

const SignInPage = () => {
  const {t} = useTranslation();
  const {isSubmitting, contactStep, codeStep} = useSignIn();

  const featureList = (
    <Stack visibleFrom="md" mt={40}>
      {FEATURES.map(({icon: Icon, textKey}) => (
        <Group key={textKey} wrap="nowrap">
          <Center
            w={44}
            h={44}
            flex="none"
            bdrs="md"
            bg="var(--color-header-control)">
            <Icon size={20} color="var(--color-accent)" />
          </Center>
          {t(textKey)}
        </Group>
      ))}
    </Stack>
  );

  return (
    <AuthLayout
      title={t('auth.headline')}
      subtitle={t('auth.tagline')}
      details={featureList}>
      <Card w="100%" maw={440} p={{base: 'md', xs: 'xl'}}>
        {codeStep ? (
          <SignInCodeForm step={codeStep} isSubmitting={isSubmitting} />
        ) : (
          <SignInContactForm step={contactStep} isSubmitting={isSubmitting} />
        )}
      </Card>
    </AuthLayout>
  );
};

export default SignInPage;
