import {getSectionLabel} from '@smetka/core/hooks/estimate/estimateTexts';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {MIN_TOUCH_SIZE, SPACING} from '@smetka/core/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  IconButton,
  MoveButtons,
  ThemedText,
  Touchable,
} from '~components/Common';
import useShowMenu from '~hooks/useShowMenu';
import useTheme from '~theme/useTheme';

const SectionRow = ({
  section,
  subtotalKopecks,
  isCollapsed,
  isReordering,
  actions,
  menus,
  onToggle,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatAmount} = useFormat();
  const showMenu = useShowMenu();
  const name = getSectionLabel(section, t);

  if (isReordering) {
    return (
      <View style={[styles.row, styles.reordering]}>
        <ThemedText variant="bodyStrong" role="heading" style={styles.name}>
          {name}
        </ThemedText>
        <MoveButtons
          name={name}
          onMove={offset => actions.moveSection(section, offset)}
        />
      </View>
    );
  }
  const Chevron = isCollapsed ? ChevronRight : ChevronDown;
  const textProps = isCollapsed
    ? {variant: 'bodyStrong'}
    : {variant: 'captionStrong', color: 'secondaryText'};
  const Container = isCollapsed ? Card : View;
  return (
    <Container style={[styles.row, isCollapsed && styles.collapsed]}>
      <Touchable
        aria-expanded={!isCollapsed}
        onPress={() => onToggle(section)}
        style={styles.toggle}>
        <Chevron size={16} color={colors.secondaryText} />
        <ThemedText {...textProps} style={styles.name}>
          {name}
        </ThemedText>
        <ThemedText {...textProps} style={styles.subtotal}>
          {formatAmount(subtotalKopecks)}
        </ThemedText>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        color="secondaryText"
        label={t('common.actionsFor', {name})}
        onPress={() => showMenu(name, menus.getSectionItems(section))}
      />
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -10,
    paddingHorizontal: 4,
  },
  reordering: {
    justifyContent: 'space-between',
    marginTop: 0,
    marginBottom: 8,
    paddingRight: SPACING.cardPadding,
  },
  collapsed: {
    marginTop: 0,
    marginBottom: 10,
    paddingVertical: 4,
    paddingLeft: 10,
  },
  toggle: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  name: {flex: 1},
  subtotal: {paddingLeft: 8},
});

export default memo(SectionRow);
