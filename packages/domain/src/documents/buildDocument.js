// The entry point for the documents of an order.
import {DomainError} from '../errors.js';
import {buildCertificateDocument} from './certificateDocument.js';
import {buildChangeOrderDocument} from './changeOrderDocument.js';
import {createDocumentContext} from './context.js';
import {buildContractDocument} from './contractDocument.js';
import {buildEstimateDocument} from './estimateDocument.js';
import {buildInvoiceDocument} from './invoiceDocument.js';
import {getMissingValues} from './missingValues.js';
import {PRO_DOCUMENT_KINDS} from './model.js';
import {buildReportDocument} from './reportDocument.js';

const BUILDERS_BY_KIND = {
  estimate: buildEstimateDocument,
  contract: buildContractDocument,
  certificate: buildCertificateDocument,
  report: buildReportDocument,
  invoice: buildInvoiceDocument,
  change_order: buildChangeOrderDocument,
};

/** The order field that stores a document's date. The app sets it to today when it first opens the document. */
export const DATE_FIELDS_BY_KIND = {
  contract: 'contract_date',
  certificate: 'certificate_date',
};

/** Returns whether the document needs Pro: by its `kind`, or because it compares variants. */
export function isProDocument(kind, options = {}) {
  return (
    PRO_DOCUMENT_KINDS.includes(kind) ||
    (kind === 'estimate' && options.variants?.length > 1)
  );
}

/**
 * @param {string} kind One of DOCUMENT_KINDS.
 * @param {import('./context.js').DocumentInput} input
 * @returns {import('./model.js').DocumentModel}
 * @throws {DomainError} `pro_required`; `document_incomplete` with the missing value as `field`;
 *   `record_not_found` for an unknown number or variant in `options`.
 */
export function buildDocument(kind, input) {
  const context = createDocumentContext(input);
  if (!context.isPro && isProDocument(kind, context.options)) {
    throw new DomainError(
      'pro_required',
      `This ${kind} document requires the Pro plan`,
    );
  }
  const missingValue = getMissingValues(kind, input).find(
    value => value.isRequired,
  );
  if (missingValue) {
    throw new DomainError(
      'document_incomplete',
      `The ${kind} document requires ${missingValue.code}`,
      {field: missingValue.code},
    );
  }
  return BUILDERS_BY_KIND[kind](context);
}
