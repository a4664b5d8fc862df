import supertest from 'supertest';
import {describe, expect, test} from 'vitest';
import {
  TILING_JOB,
  createSharedOrder,
  getPageText,
} from '../support/documents.js';
import {buildDelete, buildInsert, buildUpdate} from '../support/entries.js';
import {uploadImage, uploadPhoto} from '../support/media.js';
import {extractPdfText} from '../support/pdf.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();

const PRIVATE_PATTERN = /PRIVATE|32\s000|25\s000|Спорное/;

/** Shares an order that has a logo, a visible photo and something private in every table. */
async function shareFullOrder(kind) {
  const shared = await createSharedOrder(
    server,
    {kind},
    {
      ...TILING_JOB,
      client: {notes: 'PRIVATE', tags: ['PRIVATE']},
      order: {...TILING_JOB.order, notes: 'PRIVATE', tags: ['PRIVATE']},
      work_lines: [...TILING_JOB.work_lines, {name: 'PRIVATE', variant: 2}],
      materials: [...TILING_JOB.materials, {name: 'PRIVATE'}],
      receipts: TILING_JOB.receipts.map(receipt => ({
        ...receipt,
        note: 'PRIVATE',
      })),
      tasks: [
        {title: 'PRIVATE'},
        {title: 'Демонтаж', done: true, is_client_visible: true},
      ],
      photos: [{tag: 'after'}, {tag: 'dispute'}],
    },
  );
  const [visiblePhotoId, hiddenPhotoId] = shared.childIds.photos;
  await uploadPhoto(shared.account, visiblePhotoId).expect(200);
  await uploadPhoto(shared.account, hiddenPhotoId).expect(200);
  await uploadImage(shared.account, '/account/logo').expect(200);
  return {...shared, visiblePhotoId};
}

describe('content', () => {
  test('a report shows the progress and the balance', async () => {
    const {getShared} = await shareFullOrder('report');

    expect(getPageText(await getShared())).toMatch(
      /1 из 1 Демонтаж.*Итого 130 000 ₽ Оплачено 95 000 ₽ К оплате 35 000 ₽/,
    );
  });

  test('a report shows a payment that was recorded after the link was created', async () => {
    const {account, orderId, getShared} = await createSharedOrder(server, {
      kind: 'report',
    });
    await account.syncEntries([
      buildInsert('receipts', {order_id: orderId, amount_kopecks: 34_000_00}),
    ]);

    expect(getPageText(await getShared())).toContain('К оплате 1 000 ₽');
  });

  test('each line is rounded before the lines are summed', async () => {
    const {getShared} = await createSharedOrder(
      server,
      {kind: 'estimate'},
      {work_lines: Array(3).fill({qty: 0.333, price_kopecks: 100_50})},
    );

    expect(getPageText(await getShared())).toMatch(
      /(33,47 ₽.*){3}Итого 100,41 ₽/,
    );
  });

  test('an estimate whose picked variant is empty shows no other variant', async () => {
    const {getShared} = await createSharedOrder(
      server,
      {kind: 'estimate', variants: [2]},
      {work_lines: [{}]},
    );

    expect(getPageText(await getShared())).toContain('Смета ещё готовится');
  });

  test('ignores query parameters that a messenger appends', async () => {
    const {getShared} = await createSharedOrder(server, {kind: 'report'});

    expect((await getShared('?utm_source=chat&fbclid=1')).status).toBe(200);
  });
});

describe.each(['estimate', 'report'])('%s link', kind => {
  test('has nothing private on its page', async () => {
    const {getShared} = await shareFullOrder(kind);

    expect((await getShared().expect(200)).text).not.toMatch(PRIVATE_PATTERN);
  });

  test('has nothing private in its PDF', async () => {
    const {getShared} = await shareFullOrder(kind);

    const text = await extractPdfText((await getShared('/pdf')).body);

    expect(text).toContain('130 000,00');
    expect(text).not.toMatch(PRIVATE_PATTERN);
  });

  test('escapes user text', async () => {
    const name = '"><b>x</b>';
    const {getShared} = await createSharedOrder(
      server,
      {kind},
      {
        account: {business_name: name, legal_name: name, bank_name: name},
        order: {title: name, address: name, variant_names: {1: name}},
        work_lines: [{name, unit: name, section: name}],
        tasks: [{title: name, is_client_visible: true}],
      },
    );

    expect((await getShared().expect(200)).text).not.toContain('<b>');
  });

  test('is not indexed, sends no referrer and refers to no other host', async () => {
    const {getShared} = await shareFullOrder(kind);

    const {headers, text} = await getShared();

    expect(headers).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
    });
    expect(text).not.toMatch(/="(https?:)?\/\//);
  });
});

describe('photos', () => {
  test.each(['', '?size=thumbnail'])(
    'serves a visible photo with the query "%s"',
    async query => {
      const {getShared, visiblePhotoId} = await shareFullOrder('report');

      expect(
        await getShared(`/photos/${visiblePhotoId}${query}`),
      ).toMatchObject({status: 200, type: 'image/jpeg'});
    },
  );

  test('prints a visible photo in the PDF', async () => {
    const {getShared} = await shareFullOrder('report');

    expect(await extractPdfText((await getShared('/pdf')).body)).toContain(
      'Фотографии После',
    );
  });

  test('stops serving a photo that the owner hides', async () => {
    const {account, getShared, visiblePhotoId} = await shareFullOrder('report');
    await account.syncEntries([
      buildUpdate('photos', visiblePhotoId, {is_client_visible: false}),
    ]);

    expect((await getShared(`/photos/${visiblePhotoId}`)).status).toBe(404);
  });

  test('serves no photo through an estimate link', async () => {
    const {getShared, visiblePhotoId} = await shareFullOrder('estimate');

    expect((await getShared(`/photos/${visiblePhotoId}`)).status).toBe(404);
  });

  test('serves no photo of another order', async () => {
    const {account, getShared} = await createSharedOrder(server, {
      kind: 'report',
    });
    const [photoId] = (await account.createOrder({photos: [{}]})).childIds
      .photos;
    await uploadPhoto(account, photoId).expect(200);

    expect((await getShared(`/photos/${photoId}`)).status).toBe(404);
  });
});

describe('unavailable links', () => {
  /** Returns the distinct responses of every public route for `token`. */
  async function listDistinctResponses(token, photoId) {
    const agent = supertest(`${server.url}/share/${token}`);
    const responses = await Promise.all([
      ...['', '/pdf', '/logo', `/photos/${photoId}`].map(path =>
        agent.get(path),
      ),
      agent
        .post('/approval')
        .type('form')
        .send({variant: 1, name: 'Анна', fingerprint: 'x'}),
    ]);
    return [
      ...new Set(
        responses.map(({status, type, text}) => `${status} ${type} ${text}`),
      ),
    ];
  }

  test.each([
    [
      'the link is revoked',
      ({account, link}) => account.api.delete(`/links/${link.id}`),
    ],
    [
      'the order is deleted',
      ({account, orderId}) =>
        account.syncEntries([buildDelete('orders', orderId)]),
    ],
    [
      'the client is deleted',
      ({account, clientId}) =>
        account.syncEntries([buildDelete('clients', clientId)]),
    ],
  ])(
    'every route answers as for an unknown token after %s',
    async (_description, disableLink) => {
      const shared = await shareFullOrder('report');
      await disableLink(shared);

      expect(
        await listDistinctResponses(shared.link.token, shared.visiblePhotoId),
      ).toEqual(
        await listDistinctResponses('a'.repeat(32), shared.visiblePhotoId),
      );
    },
  );

  test.each(['a'.repeat(32), 'short%00'])(
    'every route answers the token "%s" with one 404 page',
    async token => {
      expect(await listDistinctResponses(token, crypto.randomUUID())).toEqual([
        expect.stringMatching(
          /^404 text\/html .*<h1>Report unavailable<\/h1>/s,
        ),
      ]);
    },
  );

  test('follows Accept-Language', async () => {
    const response = await supertest(server.url)
      .get('/share/unknown')
      .set('Accept-Language', 'ru-RU,ru');

    expect(getPageText(response)).toContain('Отчёт недоступен');
  });
});
