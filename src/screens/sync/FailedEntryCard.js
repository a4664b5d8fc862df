import {useNavigation} from '@react-navigation/native';
import {useFailedEntry} from '@smetka/core/hooks/sync/useFailedEntry';
import {SPACING} from '@smetka/core/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionButton, Card, Notice, ThemedText} from '~components/Common';
import {EDITOR_ROUTES_BY_TABLE} from '~routes/editorRoutes';
import EntryRow from './EntryRow';

function getButtonVariant({isDestructive}, index) {
  if (isDestructive) {
    return 'danger';
  }
  return index === 0 ? 'primary' : 'secondary';
}

const FailedEntryCard = ({entry, onMove}) => {
  const navigation = useNavigation();
  const {reason, hint, actions, ...description} = useFailedEntry(entry, {
    onMove,
    onRestore: () => navigation.navigate('RecentlyDeleted'),
    onCorrect: (table, parameters) =>
      navigation.navigate(EDITOR_ROUTES_BY_TABLE[table], parameters),
  });
  return (
    <Card style={styles.card}>
      <EntryRow description={description} />
      <Notice icon={CircleAlert} tone="danger" text={reason} />
      {hint && (
        <ThemedText variant="caption" color="secondaryText" style={styles.hint}>
          {hint}
        </ThemedText>
      )}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <ActionButton
            key={action.name}
            isCompact
            variant={getButtonVariant(action, index)}
            label={action.label}
            style={styles.action}
            onPress={action.onPress}
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: 4, marginBottom: SPACING.cardGap},
  hint: {marginTop: 8},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12},
  action: {flexGrow: 1, minWidth: '48%'},
});

export default memo(FailedEntryCard);
