// Steps on an order that several flows share.
import {getField, openTab, pressButton} from './pageActions.js';

/** Opens the card of the unarchived order `title`, in either language. */
export async function openOrderOnPhone(page, title) {
  await openTab(page, /^(Orders|Заказы)$/);
  await page.getByTestId('order-card').filter({hasText: title}).last().click();
  await page.getByTestId('order-balance').waitFor();
}

export async function addReceiptOnPhone(page, amountText) {
  await pressButton(page, 'Record a payment');
  await getField(page, 'Amount').fill(amountText);
  await pressButton(page, 'Save');
  await getField(page, 'Amount').waitFor({state: 'hidden'});
}

export async function addReceiptOnWeb(page, amountText) {
  await page.getByRole('button', {name: 'Payment', exact: true}).click();
  await page.getByRole('dialog').getByLabel('Amount').fill(amountText);
  await page.keyboard.press('Enter');
  await page.getByRole('dialog').waitFor({state: 'hidden'});
}

/** Returns the tile `name` of the web version's money strip. */
export const getWebMetric = (page, name) =>
  page.getByRole('group', {name, exact: true});
