import {Stack, Text} from '@mantine/core';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import InvoiceStatusBadge from './InvoiceStatusBadge';

const InvoiceHistoryCard = ({invoices, onSelect}) => {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormat();
  return (
    <Card isFlush title={t('billing.invoice.history')}>
      {invoices.map(invoice => (
        <ListRow
          key={invoice.id}
          title={t('billing.invoice.title', {number: invoice.number})}
          subtitle={t('billing.invoice.summary', {
            period: t(`billing.period.${invoice.period}`),
            date: formatDate(invoice.date),
          })}
          trailing={
            <Stack gap={2} align="flex-end">
              <Text span fw={600}>
                {formatAmount(invoice.amount_kopecks)}
              </Text>
              <InvoiceStatusBadge status={invoice.status} />
            </Stack>
          }
          onClick={() => onSelect(invoice)}
        />
      ))}
    </Card>
  );
};

export default InvoiceHistoryCard;
