// Steps that many phone flows share. Earlier screens stay mounted, so each step targets what is on top.

/** Presses the topmost visible button whose accessible name is `name`, or matches it as a pattern. */
export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).last().click();
}

export function openTab(page, name) {
  return page.getByRole('tab', {name}).last().click();
}

export function getField(page, label) {
  return page.getByRole('textbox', {name: label, exact: true}).last();
}

export function getVisibleText(page, text) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

/** Sets the date (YYYY-MM-DD) or time (HH:mm) field `label`. */
export async function pickDateTime(page, label, value) {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByTestId('date-time-input').fill(value);
  await page.getByTestId('date-time-confirm').click();
}
