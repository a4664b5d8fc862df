import {Button, Group} from '@mantine/core';
import {selectSortedPriceItems} from '@smetka/core/redux/selectors/priceItemSelectors';
import {BadgeCheck, FolderPlus, ListPlus, Percent} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import TotalsBreakdown from './TotalsBreakdown';

const AMOUNT_COLUMN_INSET = 38;

const renderButton = (Icon, label, onClick) => (
  <Button
    variant="subtle"
    color="neutral"
    size="compact-sm"
    leftSection={<Icon size={15} />}
    onClick={onClick}>
    {label}
  </Button>
);

const EstimateFooter = ({order, estimate: {totals, lineCount, actions}}) => {
  const {t} = useTranslation();
  const hasPriceItems = useSelector(selectSortedPriceItems).length > 0;
  const hasLines = lineCount > 0;
  return (
    <Group
      justify="space-between"
      align="start"
      wrap="wrap-reverse"
      gap="xs"
      pl={2}
      pr={{base: 8, sm: AMOUNT_COLUMN_INSET}}
      pt="sm"
      pb={6}>
      <Group gap={4} flex="1 1 16rem">
        {hasPriceItems &&
          renderButton(
            ListPlus,
            t('estimate.picker.open'),
            () => actions.checkCanAddLines() && actions.openEditor('picker'),
          )}
        {renderButton(
          FolderPlus,
          t('estimate.section.new'),
          actions.openNewSection,
        )}
        {hasLines &&
          renderButton(Percent, t('estimate.discount.title'), () =>
            actions.openEditor('discount'),
          )}
        {hasLines &&
          !order.agreed_estimate &&
          renderButton(
            BadgeCheck,
            t('estimate.agreement.markAgreed'),
            actions.agreeEstimate,
          )}
      </Group>
      <TotalsBreakdown
        totals={totals}
        discountPercent={order.discount_percent}
        ml="auto"
        data-testid="estimate-totals"
      />
    </Group>
  );
};

export default EstimateFooter;
