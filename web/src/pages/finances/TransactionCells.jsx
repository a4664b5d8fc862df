import {Anchor, Box, Group, Text} from '@mantine/core';
import {useTransactionRow} from '@smetka/core/hooks/finances/useTransactionRow';
import {joinDetails} from '@smetka/domain/text';
import {
  ArrowDownLeft,
  ArrowUpRight,
  Fuel,
  HardHat,
  Package,
  Truck,
  Wallet,
  Warehouse,
  Wrench,
} from 'lucide-react';
import {Link} from 'react-router';
import IconTile from '../../components/IconTile';
import SyncStatusLabel from '../../components/SyncStatusLabel';

const ICONS = {
  payment: ArrowDownLeft,
  refund: ArrowUpRight,
  material: Package,
  fuel: Fuel,
  tools: Wrench,
  rent: Warehouse,
  crew_pay: HardHat,
  delivery: Truck,
  other: Wallet,
};

export const AmountCell = ({transaction}) => {
  const {amountText, amountTone} = useTransactionRow(transaction);
  return (
    <Text fw={600} c={amountTone}>
      {amountText}
    </Text>
  );
};

export const TitleCell = ({transaction, hasDetails, isOrderHidden}) => {
  const row = useTransactionRow(transaction);
  return (
    <Group gap="sm" wrap="nowrap">
      <IconTile icon={ICONS[row.iconKey]} tone={row.tone} />
      <Box flex={1} miw={0}>
        <Text fw={600}>{row.title}</Text>
        <Text size="sm" c="dimmed" lineClamp={2}>
          {transaction.record.note}
        </Text>
        {hasDetails && (
          <>
            <Text size="sm" c="dimmed" lineClamp={2}>
              {joinDetails([row.dateText, !isOrderHidden && row.orderTitle])}
            </Text>
            <AmountCell transaction={transaction} />
          </>
        )}
        <SyncStatusLabel record={transaction.record} />
      </Box>
    </Group>
  );
};

export const OrderCell = ({transaction}) => {
  const {orderTitle, clientName} = useTransactionRow(transaction);
  if (!orderTitle) {
    return null;
  }
  return (
    <>
      <Anchor
        component={Link}
        to={`/orders/${transaction.record.order_id}?section=${transaction.table}`}
        c="inherit"
        w="fit-content"
        lineClamp={2}>
        {orderTitle}
      </Anchor>
      <Text size="sm" c="dimmed" truncate>
        {clientName}
      </Text>
    </>
  );
};
