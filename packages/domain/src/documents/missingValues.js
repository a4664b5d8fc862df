// The values that a document lacks, so that the app can ask for them first.
import {buildEstimateSnapshot, isEmptySnapshot} from '../agreedEstimate.js';
import {getEstimateDifference} from '../estimateDifference.js';
import {getPayeeName, hasBankDetails} from '../paymentQr.js';
import {createDocumentContext} from './context.js';
import {getContractRecord} from './contractDetails.js';
import {getContractSnapshot} from './contractDocument.js';
import {getContractType} from './contractTypes.js';

const BUSINESS_NAME_CHECK = {
  code: 'business_name',
  isMissing: ({account}) => getPayeeName(account) === '',
};

const createLinesCheck = getSnapshot => ({
  code: 'work_lines',
  isMissing: ({group}) => isEmptySnapshot(getSnapshot(group)),
});

const createContractDateCheck = field => ({
  code: field,
  isMissing: ({group}) => getContractSnapshot(group)[field] === null,
});

const CHECKS_BY_KIND = {
  estimate: [createLinesCheck(buildEstimateSnapshot), BUSINESS_NAME_CHECK],
  contract: [
    createLinesCheck(getContractSnapshot),
    {
      code: 'business_name',
      isMissing: ({account, order}) =>
        getPayeeName(getContractRecord(order, 'account', account)) === '',
    },
    {
      code: 'address',
      isMissing: ({account, order}) =>
        getContractType(
          getContractRecord(order, 'account', account).industry,
        ) === 'works' &&
        getContractRecord(order, 'order', order).address === '',
    },
    createContractDateCheck('start_date'),
    createContractDateCheck('deadline'),
  ],
  certificate: [createLinesCheck(buildEstimateSnapshot), BUSINESS_NAME_CHECK],
  report: [BUSINESS_NAME_CHECK],
  invoice: [
    BUSINESS_NAME_CHECK,
    {code: 'bank_details', isMissing: ({account}) => !hasBankDetails(account)},
  ],
  change_order: [
    {
      code: 'agreed_estimate',
      isRequired: true,
      isMissing: ({order}) => order.agreed_estimate === null,
    },
    {
      code: 'estimate_changes',
      isRequired: true,
      isMissing: ({group, options}) =>
        !options.number && getEstimateDifference(group)?.hasChanges === false,
    },
    BUSINESS_NAME_CHECK,
  ],
};

/**
 * Returns what the document of `kind` lacks, most important first.
 * It cannot be built without a value that `isRequired`; any other prints as a blank or is omitted.
 * @param {Omit<import('./context.js').DocumentInput, 'spellAmount'>} input
 * @returns {{code: string, isRequired: boolean}[]}
 */
export function getMissingValues(kind, input) {
  const context = createDocumentContext(input);
  return CHECKS_BY_KIND[kind]
    .filter(check => check.isMissing(context))
    .map(({code, isRequired = false}) => ({code, isRequired}));
}
