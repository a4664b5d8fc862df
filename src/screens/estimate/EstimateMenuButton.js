import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ListCollapse from 'lucide-react-native/icons/list-collapse';
import Percent from 'lucide-react-native/icons/percent';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '~components/Common';
import useShowMenu from '~hooks/useShowMenu';

/** The one menu that leads to everything beyond a plain list of lines. */
const EstimateMenuButton = ({
  isAgreed,
  collapse,
  actions,
  onReorder,
  style,
}) => {
  const {t} = useTranslation();
  const showMenu = useShowMenu();
  const menuItems = [
    collapse.toggleAll && {
      value: 'collapse',
      icon: ListCollapse,
      label: t(
        collapse.areAllCollapsed
          ? 'estimate.section.expandAll'
          : 'estimate.section.collapseAll',
      ),
      onPress: collapse.toggleAll,
    },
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
      label: t('common.reorder'),
      onPress: onReorder,
    },
    {
      value: 'variant',
      icon: CopyPlus,
      label: t('estimate.variant.new'),
      onPress: () => actions.openNewVariant('copyVariant'),
    },
    !isAgreed && {
      value: 'agree',
      icon: BadgeCheck,
      label: t('estimate.agreement.agree'),
      description: t('estimate.agreement.agreeHint'),
      onPress: actions.agreeEstimate,
    },
  ].filter(Boolean);

  return (
    <ActionButton
      isCompact
      variant="secondary"
      icon={Ellipsis}
      label={t('estimate.actions')}
      onPress={() => showMenu(t('estimate.title'), menuItems)}
      style={style}
    />
  );
};

export default EstimateMenuButton;
