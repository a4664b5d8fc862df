import {buildAcceptedApprovalFields} from '@smetka/domain/agreedEstimate';
import supertest from 'supertest';
import {expect, test} from 'vitest';
import {
  createSharedOrder,
  getFingerprint,
  getPageText,
} from '../support/documents.js';
import {buildDelete, buildInsert, buildUpdate} from '../support/entries.js';
import {extractPdfText} from '../support/pdf.js';
import {useTestServer} from '../support/useTestServer.js';

const server = useTestServer();

/** Opens the page of an estimate with variants of 900 and 700 roubles, as a client would. */
async function openEstimate(linkFields) {
  const shared = await createSharedOrder(
    server,
    {
      kind: 'estimate',
      variants: [1, 2],
      is_approval_requested: true,
      ...linkFields,
    },
    {
      work_lines: [
        {price_kopecks: 900_00},
        {variant: 2, price_kopecks: 700_00},
        {variant: 3},
      ],
    },
  );
  const {account, link, childIds, getShared} = shared;
  const fingerprint = getFingerprint(await getShared());
  return {
    ...shared,
    submitAnswer: fields =>
      supertest(link.url)
        .post('/approval')
        .type('form')
        .send({variant: 2, name: 'Анна', fingerprint, ...fields}),
    readApproval: async () =>
      (await account.readRecords('share_links'))[0].approval,
    raisePrice: () =>
      account.syncEntries([
        buildUpdate('work_lines', childIds.work_lines[1], {
          price_kopecks: 800_00,
        }),
      ]),
  };
}

test('stores the chosen variant with the client’s name', async () => {
  const {submitAnswer, readApproval} = await openEstimate();

  await submitAnswer().expect(303);

  expect((await readApproval()).estimate).toMatchObject({
    variant: 2,
    total_kopecks: 700_00,
    approved_by: 'Анна',
  });
});

test('confirms the answer on the page', async () => {
  const {submitAnswer, getShared} = await openEstimate();
  await submitAnswer({name: '<b>Анна</b>'});

  expect(getPageText(await getShared())).toContain(
    'Смета согласована на 700 ₽ &lt;b&gt;Анна&lt;/b&gt;',
  );
});

test('leaves the order unchanged', async () => {
  const {account, submitAnswer} = await openEstimate();
  const expectedOrders = await account.readRecords('orders');

  await submitAnswer().expect(303);

  expect(await account.readRecords('orders')).toEqual(expectedOrders);
});

test('shows the new price and stores nothing when a line changed after the page was opened', async () => {
  const {submitAnswer, readApproval, raisePrice} = await openEstimate();
  await raisePrice();

  const response = await submitAnswer().expect(409);

  expect(getPageText(response)).toMatch(/она изменилась.*Итого 800 ₽/);
  expect(await readApproval()).toBeNull();
});

test.each([
  {discount_percent: 5},
  {deadline: '2027-03-01'},
  {agreed_advance_kopecks: 100},
])('refuses an answer after the order changes by %j', async fields => {
  const {account, orderId, submitAnswer} = await openEstimate();
  await account.syncEntries([buildUpdate('orders', orderId, fields)]);

  expect((await submitAnswer()).status).toBe(409);
});

test('accepts an answer after a change that the page does not show', async () => {
  const {account, orderId, submitAnswer} = await openEstimate();
  await account.syncEntries([buildInsert('materials', {order_id: orderId})]);

  expect((await submitAnswer()).status).toBe(303);
});

test('offers no price once the only shown variant is deleted', async () => {
  const {account, orderId, childIds, getShared} = await openEstimate({
    variants: [2],
  });
  await account.syncEntries([
    buildInsert('materials', {order_id: orderId, client_price_kopecks: 400_00}),
    buildDelete('work_lines', childIds.work_lines[1]),
  ]);

  expect(getPageText(await getShared())).toContain('Смета ещё готовится');
  await getShared('/pdf').expect(404).expect('Content-Type', /html/);
});

test('treats a repeated answer as a success', async () => {
  const {submitAnswer} = await openEstimate();

  const responses = await Promise.all([submitAnswer(), submitAnswer()]);

  expect(responses.map(response => response.status)).toEqual([303, 303]);
});

test('keeps the first answer when another one follows', async () => {
  const {submitAnswer, readApproval} = await openEstimate();
  await submitAnswer();

  await submitAnswer({variant: 1, name: 'Борис'}).expect(409);

  expect((await readApproval()).estimate.approved_by).toBe('Анна');
});

test('takes a new answer once the approved variant has changed', async () => {
  const {submitAnswer, readApproval, raisePrice, getShared} =
    await openEstimate();
  await submitAnswer();
  await raisePrice();

  await submitAnswer({fingerprint: getFingerprint(await getShared())}).expect(
    303,
  );

  expect((await readApproval()).estimate.total_kopecks).toBe(800_00);
});

test.each([
  ['a blank name', {name: ' \0 '}, 'Укажите ваше имя'],
  ['a name of 201 characters', {name: 'я'.repeat(201)}, 'Укажите ваше имя'],
  [
    'a variant that the link does not show',
    {variant: 3},
    'Выберите один из вариантов',
  ],
])('refuses %s', async (_description, fields, expectedMessage) => {
  const {submitAnswer} = await openEstimate();

  expect(getPageText(await submitAnswer(fields).expect(400))).toContain(
    expectedMessage,
  );
});

test.each([{is_approval_requested: false}, {kind: 'report'}])(
  'stores no answer on a link with %j',
  async linkFields => {
    const {getShared: getEqualEstimate} = await openEstimate();
    const {submitAnswer, readApproval} = await openEstimate(linkFields);

    await submitAnswer({
      fingerprint: getFingerprint(await getEqualEstimate()),
    }).expect(409);

    expect(await readApproval()).toBeNull();
  },
);

test('an accepted answer is the base of the supplementary agreement', async () => {
  const {
    account,
    orderId,
    submitAnswer,
    readApproval,
    raisePrice,
    getDocument,
  } = await openEstimate();
  await submitAnswer();
  await account.syncEntries([
    buildUpdate(
      'orders',
      orderId,
      buildAcceptedApprovalFields(await readApproval(), {
        agreed_estimate: null,
      }),
    ),
  ]);
  await raisePrice();

  const {body} = await getDocument('change_order').expect(200);

  expect(await extractPdfText(body)).toMatch(
    /Прежняя цена 700,00 ₽.*Новая цена 800,00 ₽/,
  );
});
