// What a user does with an order's numbered documents. The actions have the signature of those in userActions.js.
import {createUpdate} from '@smetka/core/changes';
import {selectDocumentRecords} from '@smetka/core/redux/selectors/documentSelectors';
import {buildAgreedEstimate} from '@smetka/domain/agreedEstimate';
import {signChangeOrder} from '@smetka/domain/documents/changeOrders';
import {
  buildAgreementFields,
  buildDocumentRemovalFields,
  buildDocumentSaveFields,
  getNextDocumentNumber,
  listNumberedDocuments,
} from '@smetka/domain/documents/numberedDocuments';
import {pickItem} from './steps.js';
import {pickRecord, submitChanges} from './userActions.js';

const DATE = '2027-02-10';
const SECTIONS = ['Walls', 'Floor', 'Ceiling'];

/** Every device edits its first order, so that their writes meet. `buildFields` returns a falsy value to do nothing. */
async function updateFirstOrder(simulation, device, buildFields) {
  const order = pickRecord(device, 'orders', 0);
  const records = order && selectDocumentRecords(device.state, order.id);
  const fields = records && buildFields(order, records);
  if (fields) {
    await submitChanges(simulation, device, [
      createUpdate('orders', order, fields),
    ]);
  }
}

const buildNewDocumentFields = (simulation, order, kind, values) =>
  buildDocumentSaveFields(order, kind, {
    id: simulation.createRecordId(),
    number: getNextDocumentNumber(order, kind),
    date: DATE,
    ...values,
  });

export function issueInvoice(simulation, device) {
  return updateFirstOrder(simulation, device, order =>
    buildNewDocumentFields(simulation, order, 'invoice', {amount_kopecks: 100}),
  );
}

export function issueCertificate(simulation, device, {variant}) {
  const section = pickItem(SECTIONS, variant);
  return updateFirstOrder(
    simulation,
    device,
    order =>
      !order.stage_certificates.some(stage =>
        stage.sections.includes(section),
      ) &&
      buildNewDocumentFields(simulation, order, 'certificate', {
        sections: [section],
      }),
  );
}

export function deleteDocument(simulation, device, {targetIndex, variant}) {
  const kind = pickItem(['invoice', 'certificate'], variant);
  return updateFirstOrder(simulation, device, order => {
    const entry = pickItem(listNumberedDocuments(order, kind), targetIndex);
    return entry && buildDocumentRemovalFields(kind, [entry]);
  });
}

/** Signs a supplementary agreement. Without a contract, and for one `variant` in four, it agrees a new contract. */
export function signAgreement(simulation, device, {variant}) {
  return updateFirstOrder(simulation, device, (order, records) =>
    order.agreed_estimate && variant % 4 !== 3
      ? {agreed_estimate: signChangeOrder(records, simulation.createRecordId())}
      : buildAgreementFields(
          order,
          buildAgreedEstimate(records.group, {date: DATE}),
        ),
  );
}
