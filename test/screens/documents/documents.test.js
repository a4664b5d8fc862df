import {act, screen} from '@testing-library/react-native';
import {navigationRef} from '~routes/navigationRef';
import {renderOrder} from '../../support/orderCard';
import {fillField, pressLabel, pressText} from '../../support/userActions';

const PRO_ACCOUNT = {plan: 'pro', business_name: 'Ровный дом'};
const SECTION_LINES = [
  {section: 'Walls', sort: 1},
  {section: 'Floor', sort: 2},
];
const CONTRACT_VALUES = {
  address: 'пр. Мира, 8',
  start_date: '2027-02-01',
  deadline: '2027-02-20',
};

const renderDocuments = options =>
  renderOrder({...options, section: 'documents'});

describe('free plan', () => {
  test.each([
    'Invoice',
    'Completion certificate',
    'Stage certificate',
    'Create a link',
  ])('%s shows the upsell and saves nothing', async label => {
    const {readOutbox} = await renderDocuments({workLines: SECTION_LINES});

    await pressText(label);

    expect(screen.getByText('This comes with Pro')).toBeOnTheScreen();
    expect(await readOutbox()).toEqual([]);
  });

  test('all variants show the upsell', async () => {
    await renderDocuments({workLines: [{}, {variant: 2}]});
    await pressText('Estimate');

    await pressText('All variants');

    expect(screen.getByText('This comes with Pro')).toBeOnTheScreen();
  });

  test('a link from before the downgrade can be shared', async () => {
    const {adapters} = await renderDocuments({
      shareLinks: [{kind: 'report', token: 'abc', variants: []}],
    });

    await pressText('Share');

    expect(adapters.sharing.sharedTexts).toEqual([
      'http://127.0.0.1/share/abc',
    ]);
  });
});

describe('supplementary agreement', () => {
  const order = {
    agreed_estimate: {
      date: '2027-01-05',
      variant: 1,
      lines: [],
      materials: [],
      discount_percent: null,
      discount_kopecks: null,
      total_kopecks: 0,
      advance_kopecks: 0,
      start_date: null,
      deadline: null,
    },
  };

  test('opens once the estimate differs from the agreed one', async () => {
    await renderDocuments({account: PRO_ACCOUNT, order});

    await pressText('Supplementary agreement');

    expect(
      screen.getByText(/^Дополнительное соглашение №\s1$/),
    ).toBeOnTheScreen();
  });

  test('opens from the estimate’s list of changes', async () => {
    await renderOrder({account: PRO_ACCOUNT, order});

    await pressText(/\+1\s000/);
    await pressText('Supplementary agreement');

    expect(
      screen.getByText(/^Дополнительное соглашение №\s1$/),
    ).toBeOnTheScreen();
  });

  test('shows the upsell on the free plan', async () => {
    await renderDocuments({order});

    await pressText('Supplementary agreement');

    expect(screen.getByText('This comes with Pro')).toBeOnTheScreen();
  });
});

describe('contract date', () => {
  test('is stored when the contract first opens', async () => {
    const {readOutbox} = await renderDocuments({order: CONTRACT_VALUES});

    await pressText('Contract');

    expect(await readOutbox()).toMatchObject([
      {payload: {contract_date: '2027-01-18'}},
    ]);
  });

  test('is kept when the contract opens again', async () => {
    const {readOutbox} = await renderDocuments({
      order: {...CONTRACT_VALUES, contract_date: '2026-12-28'},
    });

    await pressText('Contract');

    expect(screen.getByText(/^от 28 декабря 2026/)).toBeOnTheScreen();
    expect(await readOutbox()).toEqual([]);
  });
});

describe('invoice', () => {
  const firstInvoice = {
    id: 'invoice-1',
    number: 1,
    date: '2027-01-05',
    amount_kopecks: 300_00,
  };
  const renderInvoices = () =>
    renderDocuments({
      account: PRO_ACCOUNT,
      order: {order_number: 24, invoices: [firstInvoice]},
      receipts: [{amount_kopecks: 300_00}],
    });

  test('a new one has the next number and the balance', async () => {
    const {readOutbox} = await renderInvoices();

    await pressText('New invoice');
    await pressText('Open the document');

    expect(await readOutbox()).toMatchObject([
      {
        payload: {
          invoices: [
            {id: expect.any(String), number: 2, amount_kopecks: 700_00},
          ],
        },
      },
    ]);
  });

  test('a corrected amount keeps the number and the date', async () => {
    await renderInvoices();
    await pressText('Invoice No. 24/1');

    await pressText('Amount');
    await fillField('Invoice amount', '750');
    await pressText('Save');

    expect(screen.getByTestId('document-rows')).toHaveTextContent(
      /24\/1от 5 января 2027.*750,00/,
    );
  });
});

describe('stage certificate', () => {
  const order = {
    stage_certificates: [
      {id: 'stage-1', number: 1, date: '2027-01-05', sections: ['Walls']},
    ],
  };

  test('requires a section', async () => {
    await renderDocuments({account: PRO_ACCOUNT, workLines: SECTION_LINES});

    await pressText('Stage certificate');
    await pressText('Open the document');

    expect(screen.getByText('Choose at least one')).toBeOnTheScreen();
  });

  test('does not offer a section that another stage covers', async () => {
    await renderDocuments({
      account: PRO_ACCOUNT,
      workLines: SECTION_LINES,
      order,
    });

    await pressText('Stage certificate');

    expect(screen.getByRole('checkbox', {name: /^Floor/})).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', {name: /^Walls/})).toBeNull();
  });

  test('follows a renamed section', async () => {
    const {readOutbox} = await renderOrder({
      account: PRO_ACCOUNT,
      workLines: SECTION_LINES,
      order,
    });

    await pressLabel('Actions: Walls');
    await pressText('Rename');
    await fillField('Name', 'Plaster');
    await pressText('Save');

    expect((await readOutbox()).at(-1).payload.stage_certificates).toEqual([
      {id: 'stage-1', number: 1, date: '2027-01-05', sections: ['Plaster']},
    ]);
  });

  test('deleting it returns to the list', async () => {
    const {readOutbox} = await renderDocuments({
      account: PRO_ACCOUNT,
      workLines: SECTION_LINES,
      order,
    });
    await pressText('Stage 1 certificate');
    await pressText('Stage');

    await pressLabel('Delete');
    await pressText('Delete');

    expect(await readOutbox()).toMatchObject([
      {payload: {deleted_documents: [{id: 'stage-1', kind: 'certificate'}]}},
    ]);
    expect(screen.getByText('Links for the client')).toBeOnTheScreen();
  });
});

test('creating a link offline says that there is no connection', async () => {
  await renderDocuments({account: PRO_ACCOUNT});

  await pressText('Create a link');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('an empty estimate leads to the work lines', async () => {
  await renderDocuments({workLines: []});
  await pressText('Estimate');

  await pressText('Add work to the estimate');

  expect(screen.getByRole('button', {name: 'Work lines'})).toBeSelected();
});

test('a debt reminder includes the active report link', async () => {
  const {adapters} = await renderOrder({
    account: PRO_ACCOUNT,
    order: {status: 'completed'},
    shareLinks: [
      {kind: 'report', token: 'old', revoked: true},
      {kind: 'report', token: 'abc'},
    ],
  });
  await act(async () => navigationRef.navigate('Debtors'));

  await pressText('Remind');

  expect(adapters.sharing.sharedTexts).toEqual([
    expect.stringContaining('http://127.0.0.1/share/abc'),
  ]);
});
