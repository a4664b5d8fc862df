// Steps that the phone preview and the web version share. Earlier screens stay mounted, so each step targets the last match.

/** Presses the last visible button whose accessible name is `name`, or matches it as a pattern. */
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

/** Runs `makeEdits` while `page` is offline, so the server sees the other devices' edits first. */
export async function runOffline(page, makeEdits) {
  await page.context().setOffline(true);
  await makeEdits();
  await page.context().setOffline(false);
}

/** Presses the button `buttonName` and answers its file picker with `files`. */
export async function chooseFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await chooser.setFiles(files);
}
