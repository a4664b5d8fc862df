import {useFormat} from '@smetka/core/hooks/useFormat';
import {RADII, SPACING} from '@smetka/core/tokens';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Card, IconButton, Notice, ThemedText} from '~components/Common';
import useCenteredItem from '~hooks/useCenteredItem';
import useShowMenu from '~hooks/useShowMenu';
import useTheme from '~theme/useTheme';

const VariantTile = ({
  name,
  totalKopecks,
  isSelected,
  isViewed,
  onPress,
  onLayout,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const amount = useFormat().formatAmount(totalKopecks);
  return (
    <Card
      role="tab"
      aria-selected={isViewed}
      aria-label={[name, amount, isSelected && t('estimate.variant.selected')]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={isViewed ? t('estimate.variant.actions') : undefined}
      onPress={onPress}
      onLayout={onLayout}
      style={[
        styles.tile,
        {borderColor: isViewed ? colors.accent : colors.transparent},
      ]}>
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          {isSelected && <CircleCheck size={14} color={colors.warning} />}
          <ThemedText
            variant="caption"
            color={isSelected ? 'warning' : 'secondaryText'}
            numberOfLines={1}
            style={styles.name}>
            {name}
          </ThemedText>
        </View>
        <ThemedText variant="heading">{amount}</ThemedText>
      </View>
      <EllipsisVertical
        size={18}
        color={isViewed ? colors.secondaryText : colors.transparent}
      />
    </Card>
  );
};

/** Pressing a variant shows its lines. Pressing the one that is shown opens its menu. */
const VariantTiles = ({variants, actions, menus, onView}) => {
  const {t} = useTranslation();
  const showMenu = useShowMenu();
  const {scrollRef, recordLayout} = useCenteredItem(actions.variant);
  const viewed = variants.find(({variant}) => variant === actions.variant);
  return (
    <View style={styles.block}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroll}
        contentContainerStyle={styles.tiles}>
        {variants.map(item => (
          <VariantTile
            key={item.variant}
            {...item}
            isViewed={item === viewed}
            onLayout={event => recordLayout(item.variant, event)}
            onPress={() =>
              item === viewed
                ? showMenu(item.name, menus.getVariantItems())
                : onView(item.variant)
            }
          />
        ))}
        <IconButton
          icon={CopyPlus}
          variant="soft"
          label={t('estimate.variant.new')}
          onPress={() => actions.openNewVariant('copyVariant')}
          style={styles.addButton}
        />
      </ScrollView>
      {!viewed.isSelected && (
        <Notice
          tone="info"
          text={t('estimate.variant.notSelected')}
          actionLabel={t('estimate.variant.select')}
          onPress={actions.selectVariant}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  block: {gap: 8, marginBottom: 8},
  scroll: {marginHorizontal: -SPACING.gutter},
  tiles: {
    flexGrow: 1,
    gap: 8,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: 4,
  },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 9,
    paddingLeft: 10,
    paddingRight: 4,
    borderWidth: 2,
  },
  texts: {flexGrow: 1},
  nameRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  name: {maxWidth: 150},
  addButton: {height: 'auto', borderRadius: RADII.card},
});

export default memo(VariantTiles);
