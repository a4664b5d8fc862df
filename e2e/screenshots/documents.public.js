import {buildAgreedEstimate} from '../../packages/domain/src/agreedEstimate.js';
import {DOCUMENT_KINDS} from '../../packages/domain/src/documents/model.js';
import {findOrderGroup} from '../../server/src/database/records.js';
import {
  createBusinessOrder,
  createSharedOrder,
} from '../../server/test/support/documents.js';
import {buildInsert, buildUpdate} from '../../server/test/support/entries.js';
import {createImage, uploadPhoto} from '../../server/test/support/media.js';
import {renderPdfPages} from '../../server/test/support/pdf.js';
import {saveImageRow} from '../support/capture.js';
import {capturePublicPage} from '../support/captureWeb.js';
import {expect, test} from '../support/fixtures.js';

const PDF_SCALE = 1.4;

const WORK_LINES = [
  ['Подготовка', 'Демонтаж плитки', 28, 'м²', 450_00],
  ['Подготовка', 'Штукатурка стен по маякам', 22.5, 'м²', 800_00],
  ['Отделка', 'Укладка плитки', 28, 'м²', 2_400_00],
  ['Сантехника', 'Разводка труб ⌀20', 8, 'шт.', 4_500_00],
  ['Сантехника', 'Монтаж инсталляции', 1, 'шт.', 21_000_00],
].map(([section, name, qty, unit, price_kopecks], sort) => ({
  section,
  name,
  qty,
  unit,
  price_kopecks,
  sort,
}));

const NEW_JOB = {
  order: {
    title: 'Ремонт ванной под ключ',
    address: 'ул. Гагарина, 14, кв. 52',
    start_date: '2027-01-11',
    deadline: '2027-01-29',
    variant_names: {1: 'Стандарт', 2: 'Эконом'},
    agreed_advance_kopecks: 60_000_00,
  },
  work_lines: [
    ...WORK_LINES,
    ...WORK_LINES.slice(0, 3).map(line => ({...line, variant: 2, section: ''})),
  ],
};

const STARTED_JOB = {
  ...NEW_JOB,
  order: {
    ...NEW_JOB.order,
    status: 'in_progress',
    contract_date: '2027-01-10',
    discount_percent: 5,
  },
  materials: [
    {name: 'Керамогранит', qty: 30, unit: 'м²', client_price_kopecks: 1_400_00},
  ],
  receipts: [{amount_kopecks: 60_000_00}],
  tasks: WORK_LINES.map(({name, sort}) => ({
    title: name,
    sort,
    done: sort < 3,
    is_client_visible: true,
  })),
  photos: Array(7).fill({tag: 'before'}),
};

async function uploadPhotos({account, childIds}) {
  const bytes = await createImage({
    width: 640,
    height: 480,
    background: 'silver',
  })
    .jpeg()
    .toBuffer();
  for (const photoId of childIds.photos) {
    await uploadPhoto(account, photoId, bytes).expect(200);
  }
}

for (const language of ['ru', 'en']) {
  test.describe(language, () => {
    test.use({locale: language});

    test('report link', async ({page, server}) => {
      const shared = await createSharedOrder(
        server,
        {kind: 'report'},
        {...STARTED_JOB, account: {language}},
      );
      await uploadPhotos(shared);
      await page.goto(shared.link.url);
      await page.locator('summary', {hasText: 'QR'}).click();
      await capturePublicPage(page, `report-${language}`);

      await shared.account.api.delete(`/links/${shared.link.id}`);
      await page.reload();
      await capturePublicPage(page, `unavailable-${language}`);
    });

    test('estimate link', async ({page, server}) => {
      const {account, orderId, link} = await createSharedOrder(
        server,
        {kind: 'estimate', variants: [1, 2], is_approval_requested: true},
        {...NEW_JOB, account: {language}},
      );
      await page.goto(link.url);
      await capturePublicPage(page, `estimate-${language}`);

      await account.syncEntries([
        buildUpdate('orders', orderId, {discount_percent: 5}),
      ]);
      await page.getByRole('textbox').fill('Анна Соколова');
      await page.getByRole('button').click();
      await expect(page.getByRole('alert')).toBeVisible();
      await capturePublicPage(page, `estimate-changed-${language}`);

      await page.getByRole('button').click();
      await expect(page.getByText('Анна Соколова')).toBeVisible();
      await capturePublicPage(page, `estimate-approved-${language}`);
    });

    test('PDFs', async ({server}) => {
      const job = await createBusinessOrder(server, {
        ...STARTED_JOB,
        account: {language},
      });
      const {account, orderId, childIds} = job;
      await uploadPhotos(job);
      const group = await findOrderGroup(server.database, account.id, orderId);
      await account.syncEntries([
        buildUpdate('orders', orderId, {
          agreed_estimate: buildAgreedEstimate(group, {date: '2027-01-10'}),
        }),
        buildUpdate('work_lines', childIds.work_lines[2], {qty: 31}),
        buildInsert('work_lines', {
          order_id: orderId,
          name: 'Тёплый пол',
          unit: 'м²',
          qty: 4,
          sort: 9,
        }),
      ]);

      for (const kind of DOCUMENT_KINDS) {
        const {body} = await job.getDocument(kind).expect(200);
        await saveImageRow(
          `pdf/${kind}-${language}`,
          await renderPdfPages(body, PDF_SCALE),
        );
      }
    });
  });
}
