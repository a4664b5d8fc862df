// The cells of ClientsTable.
import {Box, Group, Text} from '@mantine/core';
import {useClientSummary} from '@smetka/core/hooks/clients/useClientSummary';
import {formatContact} from '@smetka/domain/contacts';
import {joinDetails} from '@smetka/domain/text';
import Avatar from '../../components/Avatar';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import TitleLink from '../../components/TitleLink';

export const BalanceCell = ({client}) => {
  const {balance} = useClientSummary(client.id);
  return (
    balance && (
      <Text size="sm" fw={500} c={balance.tone}>
        {balance.text}
      </Text>
    )
  );
};

const OrdersLine = ({client}) => {
  const {orderCountText, totalText} = useClientSummary(client.id);
  return (
    <Group gap="0 0.5rem" justify="space-between">
      <Text size="sm">{joinDetails([orderCountText, totalText])}</Text>
      <BalanceCell client={client} />
    </Group>
  );
};

export const NameCell = ({client, hasTags, hasOrders}) => (
  <Group gap="sm" wrap="nowrap">
    <Avatar name={client.name} />
    <Box flex={1} miw={0}>
      <TitleLink to={`/clients/${client.id}`} tabIndex={-1}>
        {client.name}
      </TitleLink>
      <Text size="sm" c="dimmed" truncate>
        {joinDetails([
          client.phone && formatContact(client.phone),
          client.address,
        ])}
      </Text>
      {hasTags && (
        <Text size="sm" c="dimmed" truncate>
          {client.tags.join(', ')}
        </Text>
      )}
      <SyncStatusLabel record={client} />
      {hasOrders && <OrdersLine client={client} />}
    </Box>
  </Group>
);

export const OrderCountCell = ({client}) =>
  useClientSummary(client.id).summary.orderCount;

export const TotalCell = ({client}) => (
  <Text fw={600}>{useClientSummary(client.id).totalText}</Text>
);
