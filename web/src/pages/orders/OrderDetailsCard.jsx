import {Button, Group, Stack} from '@mantine/core';
import {useOrderDetails} from '@smetka/core/hooks/orders/useOrderDetails';
import {useOrderMoney} from '@smetka/core/hooks/orders/useOrderMoney';
import {useLinkActions} from '@smetka/core/hooks/useLinkActions';
import {formatContact} from '@smetka/domain/contacts';
import {
  Calendar,
  ChevronRight,
  MapPin,
  Navigation,
  Pencil,
  Phone,
  StickyNote,
  Tag,
  Wallet,
} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import DetailLine from '../../components/DetailLine';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';

const OrderDetailsCard = ({row, onEdit}) => {
  const {t} = useTranslation();
  const {callPhone, openDirections} = useLinkActions();
  const {clientName, scheduleText} = useOrderDetails(row);
  const {dueText, isOverdue, isProfitHidden} = useOrderMoney(row.group);
  const {client} = row;
  const {order} = row.group;
  return (
    <Card pt={6}>
      <ListRow
        leading={<Avatar name={clientName} />}
        title={clientName}
        subtitle={client?.phone && formatContact(client.phone)}
        to={client && `/clients/${client.id}`}
        trailing={client && <ChevronRight size={18} />}
      />
      <Stack gap={10} mt={4}>
        <DetailLine icon={MapPin} text={order.address} />
        <DetailLine icon={Calendar} text={scheduleText} />
        <DetailLine
          icon={Wallet}
          text={dueText}
          color={isOverdue ? 'danger' : 'dimmed'}
        />
        {!isProfitHidden && (
          <>
            <DetailLine icon={Tag} text={order.tags.join(', ')} />
            <DetailLine icon={StickyNote} text={order.notes} />
          </>
        )}
        <Group gap={8} mt={4}>
          <Button
            variant="default"
            size="sm"
            flex={1}
            leftSection={<Pencil size={16} />}
            onClick={onEdit}>
            {t('orders.form.editTitle')}
          </Button>
          {client?.phone && (
            <IconButton
              size="input-sm"
              iconSize={16}
              icon={Phone}
              label={t('common.call')}
              onClick={() => callPhone(client.phone)}
            />
          )}
          {order.address && (
            <IconButton
              size="input-sm"
              iconSize={16}
              icon={Navigation}
              label={t('common.directions')}
              onClick={() => openDirections(order.address)}
            />
          )}
        </Group>
      </Stack>
    </Card>
  );
};

export default OrderDetailsCard;
