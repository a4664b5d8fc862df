// Invoices, stage certificates and signed supplementary agreements that two devices write concurrently.
import {createId} from '@smetka/core/changes';
import {selectDocumentRecords} from '@smetka/core/redux/selectors/documentSelectors';
import {preparePdf} from '@smetka/core/redux/thunks/documentThunks';
import {buildAgreedEstimate} from '@smetka/domain/agreedEstimate';
import {MINUTE_MS} from '@smetka/domain/dates';
import {signChangeOrder} from '@smetka/domain/documents/changeOrders';
import {
  buildAgreementFields,
  buildDocumentRemovalFields,
  buildDocumentSaveFields,
  getNextDocumentNumber,
  listNumberedDocuments,
} from '@smetka/domain/documents/numberedDocuments';
import {describe, expect, test} from 'vitest';
import {extractPdfText} from '../../server/test/support/pdf.js';
import {createBackup} from './support/backup.js';
import {shiftClock} from './support/clock.js';
import {
  createSyncedDevices,
  syncDevices,
  useSyncServer,
} from './support/devices.js';

const DATE = '2027-01-18';
const server = useSyncServer();

/** Each edit is made offline, a minute after the previous edit on any device. */
function createEditor(device, orderId) {
  const getRecords = () => selectDocumentRecords(device.state, orderId);
  const getOrder = () => getRecords().group.order;
  const listDocuments = kind => listNumberedDocuments(getOrder(), kind);
  async function updateOrder(fields) {
    await device.goOffline();
    shiftClock(MINUTE_MS);
    await device.updateRecord('orders', orderId, fields);
  }
  const addDocument = (kind, values) =>
    updateOrder(
      buildDocumentSaveFields(getOrder(), kind, {
        id: createId(),
        number: getNextDocumentNumber(getOrder(), kind),
        date: DATE,
        ...values,
      }),
    );
  return {
    device,
    runSync: () => device.runSync(),
    addInvoice: amount_kopecks => addDocument('invoice', {amount_kopecks}),
    addStage: section => addDocument('certificate', {sections: [section]}),
    deleteInvoices: () =>
      updateOrder(
        buildDocumentRemovalFields('invoice', listDocuments('invoice')),
      ),
    agreeEstimate: date =>
      updateOrder(
        buildAgreementFields(
          getOrder(),
          buildAgreedEstimate(getRecords().group, {date}),
        ),
      ),
    signAgreement: today =>
      updateOrder({
        agreed_estimate: signChangeOrder({...getRecords(), today}, createId()),
      }),
    listValues: (kind, field) =>
      listDocuments(kind).map(entry => [entry.number, entry[field]]),
    listRejectionCodes: () => device.outbox.map(entry => entry.rejection?.code),
  };
}

async function createEditors() {
  const {orderId, phone, tablet} = await createSyncedDevices(server, {
    isPro: true,
  });
  return {
    orderId,
    phone: createEditor(phone, orderId),
    tablet: createEditor(tablet, orderId),
  };
}

async function createAgreedEditors() {
  const {phone, tablet} = await createEditors();
  await phone.agreeEstimate(DATE);
  await syncDevices(phone, tablet);
  return {phone, tablet};
}

const listInvoices = editor => editor.listValues('invoice', 'amount_kopecks');
const listAgreements = editor => editor.listValues('change_order', 'date');

describe.each(['older', 'newer'])('when the %s write arrives first', age => {
  /** Runs both edits in the order of `age`, and syncs the phone first. */
  async function editConcurrently({phone, tablet}, ...edits) {
    for (const runEdit of age === 'older' ? edits : edits.reverse()) {
      await runEdit();
    }
    await syncDevices(phone, tablet, phone);
  }

  test('both invoices stay, and the second takes the next number', async () => {
    const {phone, tablet} = await createEditors();

    await editConcurrently(
      {phone, tablet},
      () => phone.addInvoice(100),
      () => tablet.addInvoice(200),
    );

    expect(listInvoices(phone)).toEqual([
      [1, 100],
      [2, 200],
    ]);
    expect(listInvoices(tablet)).toEqual(listInvoices(phone));
  });

  test('the second certificate of one section fails', async () => {
    const {phone, tablet} = await createEditors();

    await editConcurrently(
      {phone, tablet},
      () => phone.addStage('Walls'),
      () => tablet.addStage('Walls'),
    );

    expect(tablet.listRejectionCodes()).toEqual(['certificate_conflict']);
    expect(tablet.listValues('certificate', 'id')).toEqual(
      phone.listValues('certificate', 'id'),
    );
  });

  test('the second agreement from one base fails', async () => {
    const {phone, tablet} = await createAgreedEditors();

    await editConcurrently(
      {phone, tablet},
      () => phone.signAgreement('2027-01-19'),
      () => tablet.signAgreement('2027-01-20'),
    );

    expect(tablet.listRejectionCodes()).toEqual(['agreement_conflict']);
    expect(listAgreements(tablet)).toEqual([[1, '2027-01-19']]);
  });

  test('agreeing again keeps an agreement that its device had not seen', async () => {
    const {phone, tablet} = await createAgreedEditors();

    await editConcurrently(
      {phone, tablet},
      () => phone.signAgreement('2027-01-19'),
      () => tablet.agreeEstimate('2027-01-20'),
    );

    // An older replacement loses like any older edit, without a failed entry.
    expect(tablet.listRejectionCodes()).toEqual(
      {older: ['agreement_conflict'], newer: []}[age],
    );
    expect(listAgreements(tablet)).toEqual([[1, '2027-01-19']]);
  });
});

test('a failed certificate stays visible after another one is saved', async () => {
  const {phone, tablet} = await createEditors();
  await phone.addStage('Walls');
  await tablet.addStage('Walls');
  await syncDevices(phone, tablet);

  await tablet.addStage('Floor');
  await syncDevices(tablet, phone);

  expect(tablet.listRejectionCodes()).toEqual(['certificate_conflict']);
  expect(phone.listValues('certificate', 'sections')).toEqual([
    [1, ['Walls']],
    [2, ['Floor']],
  ]);
});

test('a device that never saw a deleted invoice does not reuse its number', async () => {
  const {phone, tablet} = await createEditors();
  await tablet.addInvoice(200);
  await phone.addInvoice(100);
  await phone.deleteInvoices();

  await syncDevices(phone, tablet);

  expect(listInvoices(tablet)).toEqual([[2, 200]]);
});

test('the PDF of an invoice that sync renumbers is of that invoice', async () => {
  const {orderId, phone, tablet} = await createEditors();
  await tablet.addInvoice(777_00);
  await phone.addInvoice(100_00);
  await phone.runSync();
  const {device} = tablet;
  device.isOnline = true;

  const {path} = await device.dispatch(
    preparePdf({orderId, kind: 'invoice', options: {number: 1}}),
  );

  expect(
    await extractPdfText(await device.adapters.files.readBytes(path)),
  ).toMatch(/1\/2.*777,00/s);
});

describe('after a backup is restored', () => {
  test('a lost invoice returns although the list has a newer write', async () => {
    const {orderId, phone, tablet} = await createEditors();
    await phone.addInvoice(100);
    await syncDevices(phone, tablet);
    await tablet.device.goOffline();
    const restoreBackup = await createBackup(server);
    await phone.addInvoice(200);
    await phone.runSync();
    await phone.device.goOffline();
    await restoreBackup();
    shiftClock(MINUTE_MS);
    const order = tablet.device.findRecord('orders', orderId);
    await tablet.device.updateRecord(
      'orders',
      orderId,
      buildDocumentSaveFields(order, 'invoice', {
        ...order.invoices[0],
        amount_kopecks: 150,
      }),
    );

    await syncDevices(tablet, phone, tablet);

    expect(listInvoices(tablet)).toEqual([
      [1, 150],
      [2, 200],
    ]);
  });

  test('removed documents stay removed, and no entry fails', async () => {
    const {phone, tablet} = await createAgreedEditors();
    await phone.signAgreement(DATE);
    await phone.addInvoice(100);
    await syncDevices(phone, tablet);
    const restoreBackup = await createBackup(server);
    await phone.agreeEstimate('2027-01-20');
    await phone.deleteInvoices();
    await phone.runSync();
    await restoreBackup();

    await syncDevices(phone, tablet);
    await tablet.addInvoice(200);

    expect(phone.listRejectionCodes()).toEqual([]);
    expect(listAgreements(tablet)).toEqual([]);
    expect(listInvoices(tablet)).toEqual([[2, 200]]);
  });
});
