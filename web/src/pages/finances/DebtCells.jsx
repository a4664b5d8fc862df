import {Anchor, Button, Group, Stack, Text} from '@mantine/core';
import {useDebtRow} from '@smetka/core/hooks/finances/useDebtRow';
import {MIN_TOUCH_SIZE} from '@smetka/core/tokens';
import {formatContact} from '@smetka/domain/contacts';
import {HandCoins, Send} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Avatar from '../../components/Avatar';
import IconButton from '../../components/IconButton';
import StatusBadge from '../../components/StatusBadge';
import ReceiptModal from '../orders/ReceiptModal';
import ReminderDialog from './ReminderDialog';
import classes from './finances.module.css';

export const DueDateCell = ({row}) => {
  const {badge} = useDebtRow(row);
  return <StatusBadge {...badge} />;
};

export const OwedCell = ({row}) => {
  const {owedText} = useDebtRow(row);
  return <Text fw={600}>{owedText}</Text>;
};

export const ActionsCell = ({row, onOpenEditor}) => {
  const {t} = useTranslation();
  return (
    <Group gap={8} wrap="nowrap">
      <Button
        variant="default"
        flex={1}
        px={10}
        h={MIN_TOUCH_SIZE}
        leftSection={<Send size={16} />}
        onClick={() => onOpenEditor(ReminderDialog, {row})}>
        {t('finances.debtors.remind')}
      </Button>
      <IconButton
        icon={HandCoins}
        size={MIN_TOUCH_SIZE}
        label={t('orders.receipts.record')}
        onClick={() => onOpenEditor(ReceiptModal, {orderId: row.id})}
      />
    </Group>
  );
};

export const ClientCell = ({row, onOpenEditor}) => {
  const {t} = useTranslation();
  const {title, subtitle} = useDebtRow(row);
  const phone = row.client?.phone;
  return (
    <>
      <Group gap="sm" wrap="nowrap">
        <Avatar name={title} />
        <Stack gap={0} align="flex-start" miw={0}>
          <Text fw={600}>{title}</Text>
          <Text size="sm" c="dimmed" lineClamp={2}>
            {subtitle}
          </Text>
          {phone && (
            <Anchor
              href={`tel:${phone}`}
              size="sm"
              py={3}
              title={t('common.call')}>
              {formatContact(phone)}
            </Anchor>
          )}
        </Stack>
      </Group>
      <div className={classes.narrowDetails}>
        <Group justify="space-between" gap={6} my={8}>
          <DueDateCell row={row} />
          <OwedCell row={row} />
        </Group>
        <ActionsCell row={row} onOpenEditor={onOpenEditor} />
      </div>
    </>
  );
};
