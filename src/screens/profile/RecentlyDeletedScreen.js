import {useRecentlyDeleted} from '@smetka/core/hooks/profile/useRecentlyDeleted';
import {SPACING} from '@smetka/core/tokens';
import {DELETION_RETENTION_DAYS} from '@smetka/domain/limits';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  Card,
  EmptyPlaceholder,
  IconTile,
  ListRow,
  LoadStateCard,
  ThemedText,
} from '~components/Common';
import {Screen, ScreenHeader, ScreenList} from '~components/Layout';

const TEXT_VALUES = {days: DELETION_RETENTION_DAYS};

const RecentlyDeletedScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {
    deletions,
    errorCode,
    reloadData,
    describeDeletion,
    restoreRecord,
    restoringId,
  } = useRecentlyDeleted((table, id) =>
    table === 'orders'
      ? navigation.navigate('Order', {orderId: id})
      : navigation.navigate('Client', {clientId: id}),
  );

  const renderDeletion = ({item: deletion}) => {
    const {title, subtitle, note} = describeDeletion(deletion);
    return (
      <Card style={styles.card}>
        <ListRow
          leading={
            <IconTile icon={deletion.table === 'orders' ? Briefcase : User} />
          }
          title={title}
          subtitle={subtitle}
        />
        <View style={styles.footer}>
          <ThemedText
            variant="caption"
            color="secondaryText"
            style={styles.note}>
            {note}
          </ThemedText>
          <ActionButton
            isCompact
            variant="secondary"
            icon={Undo2}
            label={t('account.deleted.restore')}
            aria-label={`${t('account.deleted.restore')}: ${title}`}
            isLoading={deletion.id === restoringId}
            onPress={() => restoreRecord(deletion)}
          />
        </View>
      </Card>
    );
  };

  const placeholder = deletions ? (
    <EmptyPlaceholder
      icon={Trash}
      tone="neutral"
      title={t('account.deleted.emptyTitle')}
      message={t('account.deleted.emptyMessage', TEXT_VALUES)}
    />
  ) : (
    <LoadStateCard errorCode={errorCode} onRetry={reloadData} />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('account.deleted.title')}
        subtitle={t('account.deleted.subtitle', TEXT_VALUES)}
        hasBackButton
      />
      <ScreenList
        canRefresh={false}
        data={deletions ?? []}
        keyExtractor={deletion => String(deletion.id)}
        renderItem={renderDeletion}
        header={!deletions?.length && placeholder}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: 4, paddingBottom: 12, marginBottom: SPACING.cardGap},
  footer: {flexDirection: 'row', alignItems: 'center', gap: 12},
  note: {flex: 1},
});

export default RecentlyDeletedScreen;
