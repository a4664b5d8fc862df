import {useSyncOverview} from '@smetka/core/hooks/sync/useSyncOverview';
import {SPACING} from '@smetka/core/tokens';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Inbox from 'lucide-react-native/icons/inbox';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  EmptyPlaceholder,
  IconTile,
  ListCard,
  ListRow,
  ProgressBar,
  SectionTitle,
} from '~components/Common';
import {
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenList,
} from '~components/Layout';
import OrderPicker from '~components/Orders/OrderPicker';
import UnsentPhotoRow from '~screens/photos/UnsentPhotoRow';
import FailedEntryCard from './FailedEntryCard';
import PendingEntryRow from './PendingEntryRow';

const ICONS_BY_KIND = {
  failed: CloudAlert,
  pending: CloudUpload,
  offline: CloudOff,
  error: CloudAlert,
  downloading: CloudDownload,
  sending: CloudUpload,
  synced: CloudCheck,
};

function buildSectionRows(type, titleKey, entries) {
  const rows = entries.map((entry, index) => ({
    key: entry.id,
    type,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return rows.length > 0 ? [{key: type, type: 'title', titleKey}, ...rows] : [];
}

const SyncScreen = () => {
  const {t} = useTranslation();
  const {status, failedEntries, pendingEntries, unsentPhotos, ...overview} =
    useSyncOverview();
  const rows = useMemo(
    () => [
      ...buildSectionRows('failed', 'sync.failedSection', failedEntries),
      ...buildSectionRows('pending', 'sync.pendingSection', pendingEntries),
      ...buildSectionRows('photo', 'photos.unsentSection', unsentPhotos),
    ],
    [failedEntries, pendingEntries, unsentPhotos],
  );

  const renderRow = ({item: {type, titleKey, entry, isFirst, isLast}}) => {
    if (type === 'title') {
      return (
        <View style={styles.title}>
          <SectionTitle title={t(titleKey)} />
        </View>
      );
    }
    if (type === 'photo') {
      return <UnsentPhotoRow photo={entry} isFirst={isFirst} isLast={isLast} />;
    }
    return type === 'failed' ? (
      <FailedEntryCard entry={entry} onMove={overview.startMove} />
    ) : (
      <PendingEntryRow entry={entry} isFirst={isFirst} isLast={isLast} />
    );
  };

  const header = (
    <>
      <ListCard>
        <ListRow
          leading={
            <IconTile icon={ICONS_BY_KIND[status.kind]} tone={status.tone} />
          }
          title={status.text}
          subtitle={status.caption}>
          {status.kind === 'downloading' && (
            <ProgressBar label={status.text} percent={status.progress * 100} />
          )}
        </ListRow>
      </ListCard>
      {rows.length === 0 && (
        <EmptyPlaceholder
          icon={Inbox}
          tone="neutral"
          title={t('sync.emptyTitle')}
          message={t('sync.emptyMessage')}
        />
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('sync.title')} hasBackButton />
      <ScreenList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        header={header}
      />
      <ScreenFooter>
        <ActionButton
          icon={RefreshCw}
          label={t('sync.syncNow')}
          isLoading={overview.isSyncing}
          onPress={overview.runSync}
        />
      </ScreenFooter>
      {overview.isMoving && (
        <OrderPicker
          title={t('sync.move.title')}
          onSelect={overview.finishMove}
          onClose={overview.cancelMove}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({title: {paddingBottom: SPACING.cardGap}});

export default SyncScreen;
