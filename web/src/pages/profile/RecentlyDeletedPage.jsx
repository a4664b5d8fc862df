import {Box, Button, Group, Text} from '@mantine/core';
import {useRecentlyDeleted} from '@smetka/core/hooks/profile/useRecentlyDeleted';
import {DELETION_RETENTION_DAYS} from '@smetka/domain/limits';
import {Briefcase, Trash, Undo2, User} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import Card from '../../components/Card';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import ListRow from '../../components/ListRow';
import LoadStateCard from '../../components/LoadStateCard';
import PageHeader from '../../components/PageHeader';
import VirtualList from '../../components/VirtualList';

const TEXT_VALUES = {days: DELETION_RETENTION_DAYS};

const RecentlyDeletedPage = () => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const {
    deletions,
    errorCode,
    reloadData,
    describeDeletion,
    restoreRecord,
    restoringId,
  } = useRecentlyDeleted((table, id) => navigate(`/${table}/${id}`));

  const renderDeletion = deletion => {
    const {title, subtitle, note} = describeDeletion(deletion);
    return (
      <Group gap="0 1rem" py={6} justify="flex-end">
        <Box flex="1 1 16rem" miw={0}>
          <ListRow
            icon={deletion.table === 'orders' ? Briefcase : User}
            title={title}
            subtitle={subtitle}>
            <Text size="sm" c="dimmed">
              {note}
            </Text>
          </ListRow>
        </Box>
        <Button
          variant="default"
          leftSection={<Undo2 size={18} />}
          aria-label={`${t('account.deleted.restore')}: ${title}`}
          loading={deletion.id === restoringId}
          onClick={() => restoreRecord(deletion)}>
          {t('account.deleted.restore')}
        </Button>
      </Group>
    );
  };

  return (
    <>
      <PageHeader
        title={t('account.deleted.title')}
        subtitle={t('account.deleted.subtitle', TEXT_VALUES)}
        breadcrumbs={[{label: t('account.title'), to: '/profile'}]}
      />
      {!deletions && (
        <LoadStateCard errorCode={errorCode} onRetry={reloadData} />
      )}
      {deletions?.length === 0 && (
        <Card>
          <EmptyPlaceholder
            icon={Trash}
            tone="neutral"
            title={t('account.deleted.emptyTitle')}
            message={t('account.deleted.emptyMessage', TEXT_VALUES)}
          />
        </Card>
      )}
      {deletions?.length > 0 && (
        <Card py={6}>
          <VirtualList
            label={t('account.deleted.title')}
            rows={deletions}
            renderRow={renderDeletion}
          />
        </Card>
      )}
    </>
  );
};

export default RecentlyDeletedPage;
