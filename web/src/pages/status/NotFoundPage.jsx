import {Button} from '@mantine/core';
import {Compass} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import Card from '../../components/Card';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';

const NotFoundPage = () => {
  const {t} = useTranslation();
  return (
    <>
      <PageHeader title={t('web.notFound.pageTitle')} />
      <Card>
        <EmptyPlaceholder
          icon={Compass}
          title={t('web.notFound.title')}
          message={t('web.notFound.message')}>
          <Button component={Link} to="/">
            {t('web.notFound.action')}
          </Button>
        </EmptyPlaceholder>
      </Card>
    </>
  );
};

export default NotFoundPage;
