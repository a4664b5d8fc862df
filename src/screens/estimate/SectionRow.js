import {getSectionLabel} from '@smetka/core/hooks/estimate/estimateTexts';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {MIN_TOUCH_SIZE, SPACING} from '@smetka/core/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, MoveButtons, Touchable} from '~components/Common';
import useShowMenu from '~hooks/useShowMenu';
import useTheme from '~theme/useTheme';

const SectionRow = ({
  section,
  subtotalKopecks,
  isReordering,
  actions,
  menus,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatAmount} = useFormat();
  const showMenu = useShowMenu();
  const name = getSectionLabel(section, t);

  if (isReordering) {
    return (
      <View style={[styles.row, styles.reordering]}>
        <AppText variant="bodyStrong" role="heading" style={styles.name}>
          {name}
        </AppText>
        <MoveButtons
          name={name}
          onMove={offset => actions.moveSection(section, offset)}
        />
      </View>
    );
  }
  return (
    <Touchable
      accessibilityHint={t('common.actionsFor', {name})}
      onPress={() => showMenu(name, menus.getSectionItems(section))}
      style={styles.row}>
      <AppText
        variant="captionStrong"
        color="secondaryText"
        style={styles.name}>
        {name}
      </AppText>
      <ChevronDown size={14} color={colors.secondaryText} />
      <AppText
        variant="captionStrong"
        color="secondaryText"
        style={styles.subtotal}>
        {formatAmount(subtotalKopecks)}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginTop: -10,
    paddingHorizontal: 4,
  },
  reordering: {
    justifyContent: 'space-between',
    marginTop: 0,
    marginBottom: 8,
    paddingRight: SPACING.cardPadding,
  },
  name: {flexShrink: 1},
  subtotal: {marginLeft: 'auto', paddingLeft: 8},
});

export default memo(SectionRow);
