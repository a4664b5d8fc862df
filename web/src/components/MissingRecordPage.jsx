import {selectIsDownloading} from '@smetka/core/redux/reducers/replicaSlice';
import {Trash} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useNavigate} from 'react-router';
import Card from './Card';
import EmptyPlaceholder from './EmptyPlaceholder';
import PageHeader from './PageHeader';

/** Replaces the page of a record that is deleted, or that the first download has not reached yet. */
const MissingRecordPage = ({headerTitle, breadcrumb, title, message}) => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const isDownloading = useSelector(selectIsDownloading);

  return (
    <>
      <PageHeader title={headerTitle} breadcrumbs={[breadcrumb]} />
      {!isDownloading && (
        <Card>
          <EmptyPlaceholder
            icon={Trash}
            tone="neutral"
            title={title}
            message={message}
            actionLabel={t('account.deleted.title')}
            onAction={() => navigate('/deleted')}
          />
        </Card>
      )}
    </>
  );
};

export default MissingRecordPage;
