import {Button, Group} from '@mantine/core';
import {useIndustryPicker} from '@smetka/core/hooks/auth/useIndustryPicker';
import {signOut} from '@smetka/core/redux/thunks/sessionThunks';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import Card from '../../components/Card';
import AuthLayout from './AuthLayout';
import IndustryOptions from './IndustryOptions';

const IndustryPage = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const picker = useIndustryPicker();
  const handleSubmit = event => {
    event.preventDefault();
    picker.saveIndustry();
  };

  return (
    <AuthLayout
      title={t('auth.industry.title')}
      subtitle={t('auth.industry.subtitle')}>
      <Card component="form" w="100%" maw={680} pb={0} onSubmit={handleSubmit}>
        <IndustryOptions picker={picker} />
        <Group
          gap="xs"
          pos="sticky"
          bottom={0}
          py="md"
          bg="var(--color-surface)">
          <Button variant="default" onClick={() => dispatch(signOut())}>
            {t('account.signOut.action')}
          </Button>
          <Button type="submit" flex={1} disabled={!picker.selectedId}>
            {t('common.continue')}
          </Button>
        </Group>
      </Card>
    </AuthLayout>
  );
};

export default IndustryPage;
