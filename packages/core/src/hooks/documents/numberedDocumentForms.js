// The form of each kind of numbered document. `entry` is the stored document, or undefined for a new one.
import {getDueKopecks} from '@smetka/domain/documents/paymentBlocks';
import {
  getUncertifiedSections,
  recordStageAmounts,
} from '@smetka/domain/documents/stages';
import {
  changeOrderSchema,
  invoiceSchema,
  stageSchema,
} from '../../forms/documentSchemas.js';
import {getSectionLabel} from '../estimate/estimateTexts.js';
import {describeField} from './partyFields.js';

function describeStageForm({group, entry, t, format}) {
  const {order} = group;
  const options = getUncertifiedSections({
    ...group,
    order: {
      ...order,
      stage_certificates: order.stage_certificates.filter(
        stage => stage !== entry,
      ),
    },
  }).map(({section, subtotalKopecks}) => ({
    value: section,
    label: `${getSectionLabel(section, t)} · ${format.formatAmount(subtotalKopecks)}`,
  }));
  return {
    schema: stageSchema,
    defaultValues: {
      sections: options
        .map(({value}) => value)
        .filter(section => entry?.sections.includes(section)),
    },
    fields: [
      describeField('sections', 'checklist', t('documents.stage.sections'), {
        options,
      }),
      describeField(
        'date',
        'date',
        t('documents.values.labels.certificate_date'),
      ),
    ],
    completeEntry: recordStageAmounts,
    deleteTexts: {
      title: t('documents.stage.deleteQuestion'),
      message: t('documents.stage.deleteMessage'),
    },
  };
}

function describeInvoiceForm({group, entry, t, format}) {
  const amountKopecks = entry?.amount_kopecks ?? getDueKopecks(group);
  return {
    schema: invoiceSchema,
    defaultValues: {
      amount_kopecks: format.formatAmountInput(amountKopecks || null),
    },
    fields: [
      describeField('amount_kopecks', 'amount', t('documents.invoice.amount')),
      describeField('date', 'date', t('documents.invoice.date')),
    ],
    deleteTexts: {
      title: t('documents.invoice.deleteQuestion'),
      message: t('documents.invoice.deleteMessage'),
    },
  };
}

// A signed agreement cannot be deleted, because later changes count from it.
function describeChangeOrderForm({t}) {
  return {
    schema: changeOrderSchema,
    fields: [describeField('date', 'date', t('documents.changeOrderDate'))],
  };
}

const DESCRIBERS_BY_KIND = {
  certificate: describeStageForm,
  invoice: describeInvoiceForm,
  change_order: describeChangeOrderForm,
};

/** Returns `{schema, fields, defaultValues?, completeEntry?(group, entry), deleteTexts?}`. */
export function describeNumberedDocumentForm(kind, parameters) {
  return DESCRIBERS_BY_KIND[kind](parameters);
}
