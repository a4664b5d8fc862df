import {useNavigation} from '@react-navigation/native';
import {listVisibilityItems} from '@smetka/core/hooks/documents/linkItems';
import Eye from 'lucide-react-native/icons/eye';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, StatusBadge, TextButton, ThemedText} from '~components/Common';

/** What a link of `kind` shows a client, followed by its controls in `children`. */
const LinkCard = ({group, kind, badge, description, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const visibilityItems =
    kind === 'report' ? listVisibilityItems(group, t) : [];
  return (
    <Card testID={`${kind}-link`} style={styles.card}>
      <View style={styles.titleRow}>
        <ThemedText variant="bodyStrong" role="heading">
          {t(`documents.links.kinds.${kind}`)}
        </ThemedText>
        {badge && <StatusBadge {...badge} />}
      </View>
      <ThemedText
        variant="caption"
        color="secondaryText"
        style={styles.description}>
        {description}
      </ThemedText>
      {visibilityItems.length > 0 && (
        <View style={styles.visibility}>
          {visibilityItems.map(({section, label}) => (
            <TextButton
              key={section}
              icon={Eye}
              variant="captionStrong"
              label={label}
              onPress={() =>
                navigation.popTo('Order', {orderId: group.order.id, section})
              }
            />
          ))}
        </View>
      )}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 8},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  description: {marginTop: -4, marginBottom: 2},
  visibility: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    marginTop: -10,
    marginBottom: -4,
  },
});

export default LinkCard;
