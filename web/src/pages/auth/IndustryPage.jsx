import {Box, Button} from '@mantine/core';
import {useIndustryPicker} from '@smetka/core/hooks/auth/useIndustryPicker';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import AuthLayout from './AuthLayout';
import IndustryOptions from './IndustryOptions';

const IndustryPage = () => {
  const {t} = useTranslation();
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
        <Box pos="sticky" bottom={0} py="md" bg="var(--color-surface)">
          <Button type="submit" fullWidth disabled={!picker.selectedId}>
            {t('common.continue')}
          </Button>
        </Box>
      </Card>
    </AuthLayout>
  );
};

export default IndustryPage;
