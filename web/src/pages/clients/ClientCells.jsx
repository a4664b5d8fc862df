// The cells of ClientsTable.
import {Anchor, Box, Group, Text} from '@mantine/core';
import {useClientSummary} from '@smetka/core/hooks/clients/useClientSummary';
import {formatContact} from '@smetka/domain/contacts';
import {joinDetails} from '@smetka/domain/text';
import {Link} from 'react-router';
import Avatar from '../../components/Avatar';
import SyncStatusLabel from '../../components/SyncStatusLabel';
import classes from './clients.module.css';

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

export const NameCell = ({client}) => {
  const {orderCountText, totalText} = useClientSummary(client.id);
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar name={client.name} />
      <Box flex={1} miw={0}>
        <Anchor
          component={Link}
          to={`/clients/${client.id}`}
          tabIndex={-1}
          className={classes.nameLink}>
          {client.name}
        </Anchor>
        <Text size="sm" c="dimmed" lineClamp={2}>
          {joinDetails([
            client.phone && formatContact(client.phone),
            client.address,
          ])}
        </Text>
        <SyncStatusLabel record={client} />
        <Group
          gap="0 0.5rem"
          justify="space-between"
          className={classes.narrowDetails}>
          <Text size="sm">{joinDetails([orderCountText, totalText])}</Text>
          <BalanceCell client={client} />
        </Group>
      </Box>
    </Group>
  );
};

export const OrderCountCell = ({client}) =>
  useClientSummary(client.id).summary.orderCount;

export const TotalCell = ({client}) => (
  <Text fw={600}>{useClientSummary(client.id).totalText}</Text>
);
