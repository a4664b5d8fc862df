import {useTotalsBreakdown} from '@smetka/core/hooks/estimate/useTotalsBreakdown';
import {SPACING} from '@smetka/core/tokens';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Percent from 'lucide-react-native/icons/percent';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionButton, Card} from '~components/Common';
import AmountRow from './AmountRow';
import useShowMenu from './useShowMenu';

/** The estimate's total, and the one menu that leads to everything beyond a plain list of lines. */
const TotalsCard = ({order, totals, actions, onReorder}) => {
  const {t} = useTranslation();
  const showMenu = useShowMenu();
  const breakdown = useTotalsBreakdown(totals, order.discount_percent);
  const menuItems = [
    {
      value: 'discount',
      icon: Percent,
      label: t('estimate.discount.title'),
      onPress: () => actions.openEditor('discount'),
    },
    {
      value: 'section',
      icon: FolderPlus,
      label: t('estimate.section.new'),
      onPress: actions.openNewSection,
    },
    {
      value: 'reorder',
      icon: ArrowUpDown,
      label: t('estimate.reorder'),
      onPress: onReorder,
    },
    {
      value: 'variant',
      icon: CopyPlus,
      label: t('estimate.variant.new'),
      onPress: () => actions.openNewVariant('copyVariant'),
    },
    !order.agreed_estimate && {
      value: 'agree',
      icon: BadgeCheck,
      label: t('estimate.agreement.agree'),
      description: t('estimate.agreement.agreeHint'),
      onPress: actions.agreeEstimate,
    },
  ].filter(Boolean);

  return (
    <Card style={styles.card}>
      {breakdown.map(({key, ...row}) => (
        <AmountRow key={key} {...row} />
      ))}
      <ActionButton
        isCompact
        variant="secondary"
        icon={Ellipsis}
        label={t('estimate.actions')}
        onPress={() => showMenu(t('estimate.title'), menuItems)}
        style={styles.button}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 6, marginBottom: SPACING.cardGap},
  button: {marginTop: 6},
});

export default memo(TotalsCard);
