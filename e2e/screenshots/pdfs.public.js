import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {buildAgreedEstimate} from '../../packages/domain/src/agreedEstimate.js';
import {
  DOCUMENT_KINDS,
  PRO_DOCUMENT_KINDS,
} from '../../packages/domain/src/documents/model.js';
import {grantPro} from '../../server/src/accounts/accountService.js';
import {findOrderGroup} from '../../server/src/database/records.js';
import {createBusinessOrder} from '../../server/test/support/documents.js';
import {buildInsert, buildUpdate} from '../../server/test/support/entries.js';
import {uploadImage} from '../../server/test/support/media.js';
import {renderPdfPages} from '../../server/test/support/pdf.js';
import {ROOT_DIRECTORY} from '../support/baseConfig.js';
import {saveImageRow} from '../support/capture.js';
import {test} from '../support/fixtures.js';
import {
  LONG_TEXT_JOB,
  NEW_JOB,
  STARTED_JOB,
  buildRoomLines,
  uploadPhotos,
} from '../support/sampleJobs.js';

const PDF_SCALE = 1.4;

/** Returns an order that has an invoice, and changes after its agreement. */
async function createChangedJob(server, description) {
  const job = await createBusinessOrder(server, description);
  const {account, orderId, childIds} = job;
  await uploadPhotos(job);
  const group = await findOrderGroup(server.database, account.id, orderId);
  await account.syncEntries([
    buildUpdate('orders', orderId, {
      agreed_estimate: buildAgreedEstimate(group, {date: '2027-01-10'}),
      invoices: [
        {
          id: randomUUID(),
          number: 1,
          date: '2027-01-11',
          amount_kopecks: 75_000_00,
        },
      ],
    }),
    buildUpdate('work_lines', childIds.work_lines[1], {qty: 31}),
    buildInsert('work_lines', {
      order_id: orderId,
      name: 'Тёплый пол',
      unit: 'м²',
      qty: 4,
      sort: 9,
    }),
  ]);
  return job;
}

async function capturePdf(job, kind, suffix, query) {
  const {body} = await job.getDocument(kind, query).expect(200);
  await saveImageRow(
    `pdf/${kind}-${suffix}`,
    await renderPdfPages(body, PDF_SCALE),
  );
}

async function capturePdfs(job, suffix, kinds = DOCUMENT_KINDS) {
  for (const kind of kinds) {
    await capturePdf(job, kind, suffix, kind === 'invoice' ? {number: 1} : {});
  }
}

for (const language of ['ru', 'en']) {
  test(`PDFs in ${language}`, async ({server}) => {
    const description = {...STARTED_JOB, account: {language}};
    await capturePdfs(await createChangedJob(server, description), language);
  });
}

test('PDFs with long text and a logo', async ({server}) => {
  const job = await createChangedJob(server, LONG_TEXT_JOB);
  const logo = await sharp(`${ROOT_DIRECTORY}/assets/logo-mark.svg`)
    .png()
    .toBuffer();
  await uploadImage(job.account, '/account/logo', logo).expect(200);
  await capturePdfs(job, 'long-text');
});

test('PDFs of two lines on the free plan', async ({server}) => {
  const job = await createBusinessOrder(server, {
    work_lines: buildRoomLines(2),
  });
  await grantPro(server, job.account.id, '2020-01-01');
  await capturePdfs(
    job,
    'free',
    DOCUMENT_KINDS.filter(kind => !PRO_DOCUMENT_KINDS.includes(kind)),
  );
});

test('estimate PDF with variants', async ({server}) => {
  const job = await createBusinessOrder(server, NEW_JOB);
  await capturePdf(job, 'estimate', 'variants', 'variants=1,2');
});

for (const lineCount of [30, 200]) {
  test(`PDFs of ${lineCount} lines`, async ({server}) => {
    const job = await createBusinessOrder(server, {
      ...NEW_JOB,
      work_lines: buildRoomLines(lineCount),
    });
    await capturePdfs(job, `${lineCount}-lines`, [
      'estimate',
      'contract',
      'certificate',
      'report',
    ]);
  });
}
