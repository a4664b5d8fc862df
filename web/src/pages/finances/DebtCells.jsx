import {Anchor, Box, Button, Group, Stack, Text} from '@mantine/core';
import {useDebtRow} from '@smetka/core/hooks/finances/useDebtRow';
import {formatContact} from '@smetka/domain/contacts';
import {Plus, Send} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Avatar from '../../components/Avatar';
import StatusBadge from '../../components/StatusBadge';
import ReceiptModal from '../orders/ReceiptModal';
import ReminderDialog from './ReminderDialog';

export const DueDateCell = ({row}) => {
  const {badge} = useDebtRow(row);
  return <StatusBadge {...badge} />;
};

export const OwedCell = ({row}) => {
  const {owedText} = useDebtRow(row);
  return <Text fw={600}>{owedText}</Text>;
};

const ActionButton = props => (
  <Button variant="default" size="sm" flex="1 1 auto" px={10} {...props} />
);

export const ActionsCell = ({row, onOpenEditor}) => {
  const {t} = useTranslation();
  return (
    <Group gap={8} wrap="nowrap">
      <ActionButton
        leftSection={<Send size={16} />}
        onClick={() => onOpenEditor(ReminderDialog, {row})}>
        {t('finances.debtors.remind')}
      </ActionButton>
      <ActionButton
        leftSection={<Plus size={16} />}
        onClick={() => onOpenEditor(ReceiptModal, {orderId: row.id})}>
        {t('orders.receipts.payment')}
      </ActionButton>
    </Group>
  );
};

export const ClientCell = ({row, hasDebt, hasActions, onOpenEditor}) => {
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
      {hasDebt && (
        <Group justify="space-between" gap={6} mt={8}>
          <DueDateCell row={row} />
          <OwedCell row={row} />
        </Group>
      )}
      {hasActions && (
        <Box mt={8} maw={320}>
          <ActionsCell row={row} onOpenEditor={onOpenEditor} />
        </Box>
      )}
    </>
  );
};
