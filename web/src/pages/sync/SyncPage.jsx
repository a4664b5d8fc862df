import {Button, Progress} from '@mantine/core';
import {useSyncOverview} from '@smetka/core/hooks/sync/useSyncOverview';
import {Inbox, RefreshCw} from 'lucide-react';
import {Suspense, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import ListRow from '../../components/ListRow';
import PageHeader from '../../components/PageHeader';
import VirtualList from '../../components/VirtualList';
import {useEditor} from '../../hooks/useEditor';
import {SYNC_ICONS_BY_KIND} from '../../layout/syncIcons';
import UnsentPhotoRow from '../photos/UnsentPhotoRow';
import {FailedEntryRow, PendingEntryRow} from './EntryRows';
import MoveEntryDialog from './MoveEntryDialog';
import {EDITORS_BY_TABLE} from './editors';

const renderPendingEntry = entry => <PendingEntryRow entry={entry} />;

const SyncPage = () => {
  const {t} = useTranslation();
  const {status, failedEntries, pendingEntries, unsentPhotos, ...overview} =
    useSyncOverview();
  const [editor, openEditor] = useEditor();
  const handleCorrect = useCallback(
    (table, props) => openEditor(EDITORS_BY_TABLE[table], props),
    [openEditor],
  );

  const renderFailedEntry = entry => (
    <FailedEntryRow
      entry={entry}
      onCorrect={handleCorrect}
      onMove={overview.startMove}
    />
  );
  const renderPhoto = photo => (
    <UnsentPhotoRow photo={photo} onOpenEditor={openEditor} />
  );
  const renderSection = (title, rows, renderRow) =>
    rows.length > 0 && (
      <Card title={title} pb={4}>
        <VirtualList label={title} rows={rows} renderRow={renderRow} />
      </Card>
    );

  return (
    <>
      <PageHeader
        title={t('sync.title')}
        actions={
          <Button
            color="accent"
            leftSection={<RefreshCw size={18} />}
            loading={overview.isSyncing}
            onClick={overview.runSync}>
            {t('sync.syncNow')}
          </Button>
        }
      />
      <Card isFlush>
        <ListRow
          icon={SYNC_ICONS_BY_KIND[status.kind]}
          tone={status.tone}
          title={status.text}
          subtitle={status.caption}>
          {status.kind === 'downloading' && (
            <Progress
              mt={6}
              aria-label={status.text}
              value={status.progress * 100}
            />
          )}
        </ListRow>
      </Card>
      {renderSection(t('sync.failedSection'), failedEntries, renderFailedEntry)}
      {renderSection(
        t('sync.pendingSection'),
        pendingEntries,
        renderPendingEntry,
      )}
      {unsentPhotos.length > 0 && (
        <Card isFlush title={t('photos.unsentSection')}>
          <VirtualList
            label={t('photos.unsentSection')}
            rows={unsentPhotos}
            renderRow={renderPhoto}
          />
        </Card>
      )}
      {failedEntries.length + pendingEntries.length + unsentPhotos.length ===
        0 && (
        <Card>
          <EmptyPlaceholder
            icon={Inbox}
            tone="neutral"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        </Card>
      )}
      {overview.isMoving && (
        <MoveEntryDialog
          onSelect={overview.finishMove}
          onClose={overview.cancelMove}
        />
      )}
      <Suspense>{editor}</Suspense>
    </>
  );
};

export default SyncPage;
