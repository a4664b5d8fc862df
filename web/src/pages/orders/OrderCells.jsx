// The cells of OrdersTable. Each takes an OrderRow.
import {Anchor, Group, Progress, Text} from '@mantine/core';
import {useOrderSummary} from '@smetka/core/hooks/orders/useOrderSummary';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {joinDetails} from '@smetka/domain/text';
import {Link} from 'react-router';
import StatusBadge from '../../components/StatusBadge';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import classes from './orders.module.css';

export const TitleCell = ({row: {group, client}, isClientHidden}) => {
  const {order} = group;
  const {balance} = useOrderSummary(group);
  return (
    <>
      <Anchor
        component={Link}
        to={`/orders/${order.id}`}
        tabIndex={-1}
        className={classes.titleLink}>
        {order.title}
      </Anchor>
      <Text size="sm" c="dimmed" lineClamp={2}>
        {joinDetails([!isClientHidden && client?.name, order.address])}
      </Text>
      <SyncStatusLabel record={order} />
      <Group
        gap={6}
        mt={6}
        justify="space-between"
        className={classes.narrowDetails}>
        <StatusBadge status={order.status} />
        {balance && (
          <Text size="sm" fw={600} c={balance.tone}>
            {balance.text}
          </Text>
        )}
      </Group>
    </>
  );
};

export const TimingCell = ({row}) => {
  const {timing} = useOrderSummary(row.group);
  return (
    <Text size="sm" c={timing.isOverdue ? 'danger' : 'dimmed'}>
      {timing.text}
    </Text>
  );
};

export const TotalCell = ({row}) => {
  const {formatAmount} = useFormat();
  const {totals, progressText} = useOrderSummary(row.group);
  if (totals.totalKopecks === 0) {
    return (
      <Text size="sm" c="dimmed">
        {progressText}
      </Text>
    );
  }
  return (
    <>
      {formatAmount(totals.totalKopecks)}
      <Progress
        value={totals.paidPercent}
        aria-label={progressText}
        title={progressText}
        color="var(--color-success-fill)"
        size={4}
        w={84}
        mt={4}
        ml="auto"
      />
    </>
  );
};

export const BalanceCell = ({row}) => {
  const {totals, balance} = useOrderSummary(row.group);
  if (!balance) {
    return null;
  }
  return (
    <>
      <Text fw={600} c={balance.tone}>
        {balance.amount ?? balance.label}
      </Text>
      {totals.overpaidKopecks > 0 && (
        <Text size="sm" c={balance.tone}>
          {balance.label}
        </Text>
      )}
    </>
  );
};
