// The rows of an order's list of documents.
import {getContractSnapshot} from '@smetka/domain/documents/contractDocument';
import {getDueKopecks} from '@smetka/domain/documents/paymentBlocks';
import {calculateStage} from '@smetka/domain/documents/stages';
import {getVariantName, getVariantNumbers} from '@smetka/domain/estimate';
import {getEstimateDifference} from '@smetka/domain/estimateDifference';
import {joinDetails} from '@smetka/domain/text';
import {getOrderTotals} from '../../redux/selectors/orderTotals.js';
import {getSectionLabel} from '../estimate/estimateTexts.js';

export const DOCUMENT_TONES = {
  estimate: 'info',
  contract: 'warning',
  change_order: 'warning',
  invoice: 'info',
  certificate: 'success',
  report: 'neutral',
};

export function getDocumentTitle({kind, options}, t) {
  return options?.stageNumber
    ? t('documents.stage.numberedTitle', {number: options.stageNumber})
    : t(`documents.kinds.${kind}`);
}

/** Returns `{kind, options?, summary}` for each document that `group` offers. `format` is the result of useFormat. */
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
    difference?.hasChanges && {
      kind: 'change_order',
      summary: t('documents.summary.difference', {
        amount: formatAmount(difference.deltaKopecks, {hasPlusSign: true}),
      }),
    },
    {
      kind: 'invoice',
      summary:
        dueKopecks > 0
          ? t('documents.summary.balance', due)
          : t('documents.summary.anyAmount'),
    },
    {
      kind: 'certificate',
      summary: joinDetails([
        dueKopecks > 0 ? t('documents.summary.due', due) : total,
        formatDated(order.certificate_date),
      ]),
    },
    ...order.stage_certificates.map(stage => ({
      kind: 'certificate',
      options: {stageNumber: stage.number},
      summary: joinDetails([
        stage.sections.map(section => getSectionLabel(section, t)).join(', '),
        formatAmount(calculateStage(group, stage).totalKopecks),
      ]),
    })),
    {
      kind: 'report',
      summary:
        photoCount > 0
          ? t('documents.summary.reportWithPhotos', {count: photoCount})
          : t('documents.summary.report'),
    },
  ].filter(Boolean);
}
