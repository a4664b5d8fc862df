import {MAX_CACHED_PDF_COUNT} from '@smetka/core/documents/pdfCache';
import {setToday} from '@smetka/core/redux/reducers/todaySlice';
import {preparePdf} from '@smetka/core/redux/thunks/documentThunks';
import {addDays} from '@smetka/domain/dates';
import {expect, test, vi} from 'vitest';
import {extractPdfText} from '../../server/test/support/pdf.js';
import {createSyncedDevices, useSyncServer} from './support/devices.js';

const server = useSyncServer();

async function createDevices() {
  const devices = await createSyncedDevices(server);
  const {account, orderId, phone} = devices;
  const {files} = phone.adapters;
  return {
    ...devices,
    files,
    cacheDirectory: `${account.id}/documents`,
    readEstimateText: async () => {
      const {path} = await phone.dispatch(
        preparePdf({orderId, kind: 'estimate'}),
      );
      return extractPdfText(await files.readBytes(path));
    },
  };
}

test('a PDF includes an edit that was waiting in the outbox', async () => {
  const {phone, orderId, readEstimateText} = await createDevices();
  await phone.goOffline();
  await phone.insertRecord('work_lines', {order_id: orderId, name: 'Grouting'});
  await phone.goOffline();
  phone.isOnline = true;

  expect(await readEstimateText()).toContain('Grouting');
});

test('an edit on another device replaces the cached PDF', async () => {
  const {tablet, clientId, files, cacheDirectory, readEstimateText} =
    await createDevices();
  await readEstimateText();
  await tablet.updateRecord('clients', clientId, {name: 'Oleg Orlov'});
  await tablet.runSync();

  expect(await readEstimateText()).toContain('Oleg Orlov');
  expect(await files.listFiles(cacheDirectory)).toHaveLength(1);
});

test('a PDF includes an edit made during its download', async () => {
  const {phone, orderId, files, readEstimateText} = await createDevices();
  const {downloadFile} = files;
  vi.spyOn(files, 'downloadFile').mockImplementationOnce(async request => {
    const response = await downloadFile(request);
    await phone.updateRecord('orders', orderId, {title: 'Balcony'});
    return response;
  });

  expect(await readEstimateText()).toContain('Balcony');
});

test('an edit that the document does not print keeps the cached PDF', async () => {
  const {phone, orderId, files, readEstimateText} = await createDevices();
  const downloadFile = vi.spyOn(files, 'downloadFile');
  await readEstimateText();
  await phone.updateRecord('orders', orderId, {notes: 'Gate code 12'});

  await readEstimateText();

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('no PDF is returned while sync cannot deliver a printed edit', async () => {
  const {phone, orderId, readEstimateText} = await createDevices();
  await readEstimateText();
  await phone.goOffline();
  await phone.updateRecord('orders', orderId, {title: 'Balcony'});

  await expect(readEstimateText()).rejects.toMatchObject({
    code: 'network_unavailable',
  });
});

test('yesterday’s PDF of an unchanged estimate opens offline after a restart', async () => {
  const {phone, readEstimateText} = await createDevices();
  await readEstimateText();
  await phone.goOffline();
  await phone.restartApp();
  phone.dispatch(setToday(addDays(phone.state.today, 1)));

  expect(await readEstimateText()).toContain('Ремонт ванной');
});

test('a full cache drops its oldest file', async () => {
  const {files, cacheDirectory, readEstimateText} = await createDevices();
  for (let index = 0; index < MAX_CACHED_PDF_COUNT; index++) {
    await files.writeTextFile(
      `${cacheDirectory}/${addDays('2020-01-01', index)}.request.model.pdf`,
      '',
    );
  }

  await readEstimateText();

  const names = await files.listFiles(cacheDirectory);
  expect(names).toHaveLength(50);
  expect(names).not.toContain('2020-01-01.request.model.pdf');
});
