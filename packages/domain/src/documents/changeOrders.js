// What a supplementary agreement states. A signed one is stored, so that a reprint matches the signed copy.
import {buildEstimateSnapshot} from '../agreedEstimate.js';
import {getEstimateDifference} from '../estimateDifference.js';
import {buildContractDetails} from './contractDetails.js';
import {getContractSnapshot} from './contractDocument.js';
import {
  buildDocumentSaveFields,
  getNextDocumentNumber,
  listNumberedDocuments,
} from './numberedDocuments.js';

/**
 * @typedef {object} ChangeOrder
 * @property {string} [id] Set at signing.
 * @property {number} number
 * @property {string} date
 * @property {{previous?: object, current?: object}[]} changes Lines and materials. An added one has no `previous`.
 * @property {number} previous_total_kopecks
 * @property {number} total_kopecks
 * @property {string | null} start_date Null when unchanged.
 * @property {string | null} deadline Null when unchanged.
 * @property {object} [contract_details] The parties at signing.
 */

/** Returns the date in `field` that is in force. An agreement that was signed without one leaves the earlier date. */
function getAgreedDate(group, field) {
  const {order} = group;
  const statedDates = listNumberedDocuments(order, 'change_order')
    .map(changeOrder => changeOrder[field])
    .filter(Boolean);
  return (
    order.agreed_estimate.amendment?.[field] ??
    statedDates.pop() ??
    getContractSnapshot(group)[field]
  );
}

/** @returns {ChangeOrder} Every difference between the agreed estimate, as amended, and the current one. */
export function draftChangeOrder({group, today}) {
  const {order} = group;
  const difference = getEstimateDifference(group);
  const getChangedDate = field =>
    order[field] === getAgreedDate(group, field) ? null : order[field];
  return {
    number: getNextDocumentNumber(order, 'change_order'),
    date: today,
    changes: [...difference.lineChanges, ...difference.materialChanges].map(
      ({previous, current}) => ({
        ...(previous && {previous}),
        ...(current && {current}),
      }),
    ),
    previous_total_kopecks: difference.agreedTotalKopecks,
    total_kopecks: difference.currentTotalKopecks,
    start_date: getChangedDate('start_date'),
    deadline: getChangedDate('deadline'),
  };
}

/**
 * Returns `order.agreed_estimate` after the draft is signed as the document `id`.
 * @param {{account: object, client: object, group: object, today: string}} records
 */
export function signChangeOrder(records, id) {
  const {group} = records;
  const {agreed_estimate} = buildDocumentSaveFields(
    group.order,
    'change_order',
    {
      id,
      ...draftChangeOrder(records),
      contract_details: buildContractDetails(records),
    },
  );
  return {...agreed_estimate, amendment: buildEstimateSnapshot(group)};
}
