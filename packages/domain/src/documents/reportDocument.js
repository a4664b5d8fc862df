// The client report: progress, work, payments, balance and photos.
import {buildEstimateSnapshot} from '../agreedEstimate.js';
import {compareValues, sortBy} from '../collections.js';
import {formatDate} from '../dateFormats.js';
import {getSignedReceiptKopecks} from '../totals.js';
import {
  buildEstimateBlocks,
  buildNumericColumn,
  buildTableBlock,
  buildTextColumn,
} from './estimateBlocks.js';
import {assembleDocument} from './header.js';
import {
  buildFieldsBlock,
  buildOrderBlock,
  buildPublicPartiesBlock,
} from './partyBlocks.js';
import {
  buildBalanceRows,
  buildPaymentBlock,
  getDueKopecks,
} from './paymentBlocks.js';

/** Keeps the PDF small enough for a messenger. The public page shows every photo. */
const MAX_REPORT_PHOTO_COUNT = 60;

function buildChecklistBlock({group}) {
  const items = group.tasks
    .filter(task => task.is_client_visible)
    .sort(
      (left, right) =>
        left.sort - right.sort || compareValues(left.id, right.id),
    )
    .map(task => ({text: task.title, isDone: task.done}));
  return items.length > 0 ? {type: 'checklist', items} : null;
}

function buildReceiptsTable({group, texts, language, formatNumber}) {
  if (group.receipts.length === 0) {
    return null;
  }
  const receipts = sortBy(group.receipts, ({date, id}) => date + id);
  const rows = receipts.map(receipt => {
    const date = formatDate(receipt.date, 'numeric', language);
    return {
      cells: [
        texts.report.receiptKinds[receipt.kind],
        date,
        formatNumber(getSignedReceiptKopecks(receipt)),
      ],
      caption: date,
    };
  });
  return buildTableBlock(
    [
      buildTextColumn(texts.table.payment),
      buildTextColumn(texts.table.date),
      buildNumericColumn(texts.table.amount),
    ],
    [{title: '', subtotal: '', rows}],
  );
}

const isPublishedPhoto = photo =>
  photo.is_client_visible && photo.storage_path !== null;

function buildPhotosBlock({group, texts}) {
  const items = sortBy(
    group.photos.filter(isPublishedPhoto),
    photo => `${photo.taken_at}${photo.id}`,
  ).map(photo => ({
    id: photo.id,
    storagePath: photo.storage_path,
    caption: texts.report.photoTags[photo.tag],
  }));
  return items.length > 0 ? {type: 'photos', items} : null;
}

/** Returns the report's blocks by name, null where empty. The PDF and the public page arrange them differently. */
export function buildReportBlocks(context) {
  const {group, subjectTexts} = context;
  const snapshot = buildEstimateSnapshot(group);
  const [lines, totals] = buildEstimateBlocks(
    context,
    snapshot,
    buildBalanceRows(context),
  );
  return {
    checklist: buildChecklistBlock(context),
    linesTitle:
      snapshot.materials.length > 0
        ? subjectTexts.itemsAndMaterials
        : subjectTexts.items,
    lines: lines.sections.length > 0 ? lines : null,
    receipts: buildReceiptsTable(context),
    totals,
    payment: buildPaymentBlock(context, {amountKopecks: getDueKopecks(group)}),
    photos: buildPhotosBlock(context),
  };
}

const addHeading = (text, block) =>
  block ? [{type: 'heading', text}, block] : [];

export function buildReportDocument(context) {
  const {order, texts, formatLongDate} = context;
  const {checklist, linesTitle, lines, receipts, totals, payment, photos} =
    buildReportBlocks(context);
  return assembleDocument(context, {
    name: texts.report.name,
    blocks: [
      buildPublicPartiesBlock(context),
      buildOrderBlock(context),
      buildFieldsBlock([
        [texts.report.status, texts.report.statuses[order.status]],
        [texts.deadline, order.deadline && formatLongDate(order.deadline)],
      ]),
      ...addHeading(texts.report.progress, checklist),
      ...addHeading(linesTitle, lines),
      totals,
      ...addHeading(texts.report.receipts, receipts),
      payment,
      ...addHeading(
        texts.report.photos,
        photos && {
          ...photos,
          items: photos.items.slice(-MAX_REPORT_PHOTO_COUNT),
        },
      ),
      photos?.items.length > MAX_REPORT_PHOTO_COUNT && {
        type: 'paragraph',
        text: texts.report.formatPhotoLimit(
          MAX_REPORT_PHOTO_COUNT,
          photos.items.length,
        ),
      },
    ],
  });
}
