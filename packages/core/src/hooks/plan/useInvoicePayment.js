import {formatAmount} from '@smetka/domain/money';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectAccountId} from '../../redux/reducers/sessionSlice.js';
import {downloadBillingInvoice} from '../../services/billingService.js';
import {useAdapters} from '../useAdapters.js';
import {useAsyncAction} from '../useAsyncAction.js';
import {useCallService} from '../useCallService.js';
import {useFeedback} from '../useFeedback.js';

/** Returns the transfer details of `invoice`, with actions that copy them and download its PDF. */
export function useInvoicePayment({id, number, payment, amount_kopecks}) {
  const {t, i18n} = useTranslation();
  const {clipboard, sharing} = useAdapters();
  const {showMessage} = useFeedback();
  const callService = useCallService();
  const accountId = useSelector(selectAccountId);
  const fileName = t('billing.invoice.fileName', {number});

  const details = payment && [
    ...payment.details,
    {
      label: t('billing.invoice.amount'),
      // A bank's amount field takes no group separators.
      value: formatAmount(amount_kopecks, {
        language: i18n.language,
        hasCurrency: false,
      }).replace(/\s/g, ''),
    },
    {
      label: t('billing.invoice.purpose'),
      value: t('billing.invoice.purposeValue', {number}),
    },
  ];

  const [copyText] = useAsyncAction(async text => {
    await clipboard.copyText(text);
    showMessage({text: t('billing.invoice.copied')});
  });

  const [downloadPdf, isDownloading] = useAsyncAction(async () => {
    const path = `${accountId}/exports/invoice.pdf`;
    await callService(downloadBillingInvoice, id, path);
    await sharing.shareFile({
      path,
      fileName: `${fileName}.pdf`,
      mimeType: 'application/pdf',
    });
  });

  return {
    details,
    fileName,
    copyText,
    copyDetails: () =>
      copyText(
        details.map(({label, value}) => `${label}: ${value}`).join('\n'),
      ),
    downloadPdf,
    isDownloading,
  };
}
