import {useOrderDetails} from '@smetka/core/hooks/orders/useOrderDetails';
import {useOrderSummary} from '@smetka/core/hooks/orders/useOrderSummary';
import {useFeedback} from '@smetka/core/hooks/useFeedback';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {MIN_TOUCH_SIZE, RADII} from '@smetka/core/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Touchable} from '~components/Common';
import {ScreenHeader} from '~components/Layout';
import OrderStatusBadge from '~components/Orders/OrderStatusBadge';
import useIsNarrow from '~hooks/useIsNarrow';
import useShowMenu from '~hooks/useShowMenu';
import useTheme from '~theme/useTheme';

// A longer total does not fit in the subtitle beside the balance.
const MAX_TOTAL_LENGTH = 9;

/** The fixed part of the card's header. Once the rest scrolls away, it shows the title and the balance. */
const OrderTopBar = ({row, actions, isCollapsed, onAddReceipt}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatAmount} = useFormat();
  const {chooseOption} = useFeedback();
  const showMenu = useShowMenu();
  const isNarrow = useIsNarrow();
  const {heading} = useOrderDetails(row);
  const {totals, numberText, balance, progressText} = useOrderSummary(
    row.group,
  );
  const {order} = row.group;
  const expandedTitle = (isNarrow && numberText) || heading;
  const totalText = formatAmount(totals.totalKopecks);
  const isPartlyPaid = totals.owedKopecks > 0 && totals.receivedKopecks > 0;
  const balanceText =
    balance && isPartlyPaid && !isNarrow && totalText.length <= MAX_TOTAL_LENGTH
      ? t('orders.card.owedOfTotal', {owed: balance.amount, total: totalText})
      : (balance?.text ?? progressText);

  const openStatusMenu = async () => {
    const status = await chooseOption({
      title: t('orders.form.status'),
      options: actions.statusOptions,
    });
    if (status) {
      actions.changeStatus(status);
    }
  };
  const openActionMenu = () =>
    showMenu(heading, [
      {
        value: 'status',
        icon: CircleDot,
        label: t('orders.actions.changeStatus'),
        onPress: openStatusMenu,
      },
      ...actions.menuItems,
    ]);

  return (
    <ScreenHeader
      hasBackButton
      isCompact
      title={isCollapsed ? order.title : expandedTitle}
      subtitle={isCollapsed && balanceText}
      actions={
        <>
          {!isCollapsed && (
            <Touchable
              aria-label={t('orders.card.status', {
                status: t(`common.orderStatus.${order.status}`),
              })}
              onPress={openStatusMenu}
              style={styles.status}>
              <View
                style={[styles.outline, {borderColor: colors.headerBorder}]}>
                <OrderStatusBadge
                  status={order.status}
                  trailingIcon={ChevronDown}
                />
              </View>
            </Touchable>
          )}
          {isCollapsed && !isNarrow && (
            <IconButton
              icon={HandCoins}
              variant="header"
              label={t('orders.receipts.newTitle')}
              onPress={onAddReceipt}
            />
          )}
          <IconButton
            icon={EllipsisVertical}
            variant="header"
            label={t('orders.actions.title')}
            onPress={openActionMenu}
          />
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  status: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  // In the dark theme some badges have the color of the header.
  outline: {borderWidth: 1, borderRadius: RADII.pill},
});

export default OrderTopBar;
