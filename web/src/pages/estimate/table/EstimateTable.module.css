.table {
  --cell-height: 2.5rem;
  --menu-width: 1.875rem;
  --cell-padding: calc((var(--cell-height) - 1.25rem) / 2) 0.5rem;
  --last-column: minmax(calc(7.25rem - var(--menu-width)), max-content);
  container-type: inline-size;
  padding-inline: 0.5rem;
  overflow-anchor: none;
  font: var(--font-body);
  line-height: 1.25rem;
}

.body {
  position: relative;
}

.header,
.row {
  display: grid;
  grid-template:
    'name quantity unit price amount menu' /
    minmax(0, 1fr) minmax(5rem, max-content) 4.75rem minmax(7rem, max-content)
    minmax(7.25rem, max-content) auto;
  align-items: start;
  padding-left: 0.625rem;
  border-bottom: 1px solid var(--color-border);
}

.header {
  position: sticky;
  top: 0;
  z-index: 1;
  padding-right: var(--menu-width);
  background: var(--color-surface);
  color: var(--color-secondary-text);
  font: var(--font-caption);
  font-weight: 500;
}

.header > div {
  padding: var(--cell-padding);
}
.header > .name {
  padding-left: 0;
}

.row {
  position: absolute;
  inset-inline: 0;
}
.row[data-type='section'] {
  background: var(--color-row-highlight);
  font-weight: 600;
}
.row[data-dragged] {
  opacity: 0.4;
}
.row[data-drop='top'] {
  box-shadow: inset 0 2px var(--color-accent);
}
.row[data-drop='bottom'] {
  box-shadow: inset 0 -2px var(--color-accent);
}

.name {
  display: flex;
  grid-area: name;
}
.sectionName {
  grid-area: 1 / 1 / 2 / amount-start;
  padding: var(--cell-padding);
  padding-left: 0;
}
.quantity {
  grid-area: quantity;
}
.unit {
  grid-area: unit;
}
.price {
  grid-area: price;
}
.amount {
  grid-area: amount;
  padding: var(--cell-padding);
  white-space: nowrap;
}

.quantity,
.price,
.amount {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.prefix,
.status,
.menu,
.handle {
  display: flex;
  flex: none;
  align-items: center;
  height: var(--cell-height);
}

.prefix {
  min-width: 1rem;
  font-variant-numeric: tabular-nums;
  color: var(--color-secondary-text);
}
.status {
  justify-content: center;
  width: 1.125rem;
}
.menu {
  grid-area: menu;
  justify-content: center;
  width: var(--menu-width);
}
.handle {
  position: absolute;
  top: 0;
  left: -0.5rem;
  padding-inline: 2px;
  color: var(--color-secondary-text);
  cursor: grab;
}

.input {
  display: block;
  width: 100%;
  min-width: 0;
  padding: var(--cell-padding);
  border: 0;
  border-radius: 0.5rem;
  background: none;
  color: inherit;
  font: inherit;
  text-align: inherit;
  text-overflow: ellipsis;
  outline-offset: -2px;
}

.input::placeholder {
  color: var(--color-secondary-text);
}

.input:hover,
.entry[data-dirty] .input {
  outline: 1px solid var(--color-border);
}

.table .row .input:focus {
  outline: 2px solid var(--color-accent);
}

.table .row .input[aria-invalid='true'] {
  outline: 2px solid var(--color-danger);
  background: var(--color-danger-background);
}

/* An invisible copy of the text gives a name its height and a number its width. */
.growingText {
  position: relative;
  flex: 1;
  min-width: 0;
}

.growingText::after {
  content: attr(data-text) ' ';
  display: block;
  padding: var(--cell-padding);
  white-space: pre-wrap;
  visibility: hidden;
}

.growingText:has(input)::after {
  max-width: 10rem;
  overflow: hidden;
  white-space: pre;
}

.growingText > .input {
  position: absolute;
  left: 0;
  height: 100%;
  overflow: hidden;
  resize: none;
}

.entry {
  display: contents;
}
.entry:not([data-dirty]) > .name {
  grid-column: 1 / -1;
}
/* Keeps the total in view while lines are typed. */
@media (width < 62em) {
  .entry .input {
    scroll-margin-bottom: 3.5rem;
  }
}

.message {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  justify-content: end;
  gap: 0.375rem;
  padding: 0.125rem 0.5rem 0.5rem;
  color: var(--color-danger);
  font: var(--font-caption);
}

.suggestion[aria-selected='true'] {
  background: var(--color-warning-background);
}

@media (hover: hover) {
  .row:not(:hover, :focus-within)
    :is(.handle, .menuButton:not([aria-expanded='true'])) {
    opacity: 0;
  }
}

@media (pointer: coarse) {
  /* Safari on iOS zooms in on a focused input with smaller text. */
  .table {
    --cell-height: 2.75rem;
    --menu-width: 2.75rem;
    font-size: 1rem;
  }
  .handle {
    display: none;
  }
}

/* The numbers move under the name. */
@container (width < 38rem) {
  .header,
  .row {
    grid-template:
      'name name name name menu'
      'quantity unit price amount amount' /
      2fr minmax(0, 2fr) 3fr var(--last-column) var(--menu-width);
  }
  .header {
    padding-right: 0;
  }
  .header > .name {
    display: none;
  }
  .row[data-type='section'] {
    grid-template: 'name amount menu' / minmax(0, 1fr) auto auto;
  }
  .amount {
    justify-self: end;
  }
}

/* Three inputs fill the width, so the amount moves under them. */
@container (width < 24rem) {
  .header,
  .row {
    grid-template:
      'name name name menu'
      'quantity unit price price'
      'amount amount amount amount' /
      1fr minmax(0, 1fr) var(--last-column) var(--menu-width);
  }
  .header > .amount {
    display: none;
  }
  .row:not([data-type='section']) .amount {
    padding-top: 0;
    font-weight: 600;
  }
}
