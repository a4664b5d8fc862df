// Steps in the web version's estimate table.

/** Pastes `rows` of cells as a spreadsheet copies them. */
export async function pasteRows(page, rows) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    rows.map(cells => `${cells.join('\t')}\r\n`).join(''),
  );
  await page.keyboard.press('ControlOrMeta+V');
}

/** Types `text` with no delay. A tab in it presses Tab, and a line break presses Enter. */
export async function typeCells(page, text) {
  for (const part of text.split(/(\t)/)) {
    await (part === '\t'
      ? page.keyboard.press('Tab')
      : page.keyboard.type(part));
  }
}
