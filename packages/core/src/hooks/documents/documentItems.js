// The rows of an order's list of documents.
import {getContractSnapshot} from '@smetka/domain/documents/contractDocument';
import {
  formatDocumentNumber,
  listNumberedDocuments,
} from '@smetka/domain/documents/numberedDocuments';
import {getDueKopecks} from '@smetka/domain/documents/paymentBlocks';
import {calculateStage} from '@smetka/domain/documents/stages';
import {getVariantName, getVariantNumbers} from '@smetka/domain/estimate';
import {getEstimateDifference} from '@smetka/domain/estimateDifference';
import {joinDetails} from '@smetka/domain/text';
import {getOrderTotals} from '../../redux/selectors/orderTotals.js';
import {formatSectionList} from '../estimate/estimateTexts.js';

export const DOCUMENT_TONES = {
  estimate: 'info',
  contract: 'warning',
  change_order: 'warning',
  invoice: 'info',
  certificate: 'success',
  report: 'neutral',
};

/** `order` is undefined once it is deleted. */
export function getDocumentTitle({kind, options}, order, t) {
  const number = options?.number;
  if (!number) {
    return t(`documents.kinds.${kind}`);
  }
  const fullNumber =
    kind === 'invoice' && order && formatDocumentNumber(order, number);
  return t(`documents.numberedKinds.${kind}`, {number: fullNumber || number});
}

/**
 * Returns `{kind, options?, summary, isNew?}` for each document that `group` offers.
 * An item with `isNew` adds a numbered document. `format` is the result of useFormat.
 */
export function listDocumentItems(group, t, format) {
  const {language, formatAmount, formatDate} = format;
  const {order} = group;
  const difference = getEstimateDifference(group);
  const total = formatAmount(getOrderTotals(group).totalKopecks);
  const dueKopecks = getDueKopecks(group);
  const due = {amount: formatAmount(dueKopecks)};
  const photoCount = group.photos.filter(
    photo => photo.is_client_visible,
  ).length;
  const formatDated = date =>
    date && t('documents.summary.dated', {date: formatDate(date)});
  const listNumberedItems = (kind, listDetails) =>
    listNumberedDocuments(order, kind).map(entry => ({
      kind,
      options: {number: entry.number},
      summary: joinDetails(listDetails(entry)),
    }));

  return [
    {
      kind: 'estimate',
      summary: joinDetails([
        getVariantNumbers(group).length > 1 &&
          getVariantName(group, order.selected_variant, language),
        total,
      ]),
    },
    {
      kind: 'contract',
      summary: joinDetails([
        formatAmount(getContractSnapshot(group).total_kopecks),
        formatDated(order.contract_date),
      ]),
    },
    ...listNumberedItems('change_order', changeOrder => [
      formatAmount(
        changeOrder.total_kopecks - changeOrder.previous_total_kopecks,
        {hasPlusSign: true},
      ),
      formatDated(changeOrder.date),
    ]),
    difference?.hasChanges && {
      kind: 'change_order',
      summary: t('documents.summary.difference', {
        amount: formatAmount(difference.deltaKopecks, {hasPlusSign: true}),
      }),
    },
    {
      kind: 'invoice',
      isNew: true,
      summary:
        dueKopecks > 0
          ? t('documents.summary.balance', due)
          : t('documents.summary.anyAmount'),
    },
    ...listNumberedItems('invoice', invoice => [
      formatAmount(invoice.amount_kopecks),
      formatDated(invoice.date),
    ]),
    {
      kind: 'certificate',
      summary: joinDetails([
        dueKopecks > 0 ? t('documents.summary.due', due) : total,
        formatDated(order.certificate_date),
      ]),
    },
    ...listNumberedItems('certificate', stage => [
      formatSectionList(stage.sections, t),
      formatAmount(calculateStage(group, stage).totalKopecks),
    ]),
    {
      kind: 'report',
      summary:
        photoCount > 0
          ? t('documents.summary.reportWithPhotos', {count: photoCount})
          : t('documents.summary.report'),
    },
  ].filter(Boolean);
}
