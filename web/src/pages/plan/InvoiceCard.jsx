import {Button, Group, Stack, Text} from '@mantine/core';
import {useInvoicePayment} from '@smetka/core/hooks/plan/useInvoicePayment';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {CircleCheck, FileDown, ImageDown} from 'lucide-react';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import Notice from '../../components/Notice';
import InvoiceStatusBadge from './InvoiceStatusBadge';
import classes from './ProPage.module.css';
import TransferDetails from './TransferDetails';
import {createQrImageUrl} from './qrImage';

const InvoiceCard = ({invoice, onClose}) => {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormat();
  const payment = useInvoicePayment(invoice);
  const isPaid = invoice.status === 'paid';
  const qrPayload = invoice.payment?.qr_payload;
  const qrUrl = useMemo(
    () => qrPayload && createQrImageUrl(qrPayload),
    [qrPayload],
  );

  const pdfButton = (
    <Button
      variant="default"
      leftSection={<FileDown size={18} />}
      loading={payment.isDownloading}
      onClick={payment.downloadPdf}>
      {t('billing.invoice.downloadPdf')}
    </Button>
  );

  return (
    <Card
      title={t('billing.invoice.title', {number: invoice.number})}
      action={<InvoiceStatusBadge status={invoice.status} />}
      className={classes.purchase}>
      <Stack gap="md">
        <div>
          <div className={classes.amount}>
            {formatAmount(invoice.amount_kopecks)}
          </div>
          <Text size="sm" c="dimmed">
            {t('billing.invoice.summary', {
              period: t(`billing.period.${invoice.period}`),
              date: formatDate(invoice.date),
            })}
            <br />
            {t('billing.invoice.payer', {name: invoice.payer.name})}
          </Text>
        </div>
        {isPaid && (
          <EmptyPlaceholder
            icon={CircleCheck}
            tone="success"
            title={t('billing.invoice.paidTitle')}
            message={
              invoice.pro_until &&
              t('billing.invoice.paidMessage', {
                date: formatDate(invoice.pro_until),
              })
            }
          />
        )}
        {qrUrl ? (
          <>
            <Group justify="center" gap="md">
              <img
                src={qrUrl}
                alt={t('billing.invoice.qrLabel')}
                className={classes.qrCode}
              />
              <Stack gap="xs" flex="1 1 13rem">
                <Text visibleFrom="sm">{t('billing.invoice.qrHint')}</Text>
                <Text hiddenFrom="sm" size="sm" c="dimmed" ta="center">
                  {t('billing.invoice.qrPhoneHint')}
                </Text>
                <Button
                  component="a"
                  href={qrUrl}
                  download={`${payment.fileName}.png`}
                  leftSection={<ImageDown size={18} />}>
                  {t('billing.invoice.saveQr')}
                </Button>
                {pdfButton}
              </Stack>
            </Group>
            <TransferDetails
              details={payment.details}
              onCopy={payment.copyText}
              onCopyAll={payment.copyDetails}
            />
            <Notice tone="info">{t('billing.invoice.pendingHint')}</Notice>
          </>
        ) : (
          pdfButton
        )}
        <Button variant="subtle" px={0} onClick={onClose}>
          {t(isPaid ? 'billing.invoice.another' : 'billing.invoice.change')}
        </Button>
      </Stack>
    </Card>
  );
};

export default InvoiceCard;
