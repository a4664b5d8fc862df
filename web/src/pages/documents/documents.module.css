.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(16rem, 100%), 1fr));
  gap: 1rem;
}

.wideField {
  grid-column: 1 / -1;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  align-items: start;
  gap: 1rem;
}

.outlined {
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
}

.list {
  --row-padding: 1rem;
}

/* The dialog's maximum height, less its header and footer. */
.preview {
  height: max(22rem, 94dvh - 10.5rem);
}

.viewer {
  flex: 1 1 0;
  width: 100%;
  min-height: 0;
  overflow-y: auto;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: flex-end;
  column-gap: 1rem;
  margin-inline: clamp(0.75rem, 5%, 3rem);
  padding-block: 0.3125rem;
  font: var(--font-body);
  white-space: pre-line;
}

.rowTexts {
  flex: 1 1 8rem;
  min-width: 0;
}

.row[data-type='title'] {
  padding-block: 1.5rem 0.75rem;
  font: var(--font-title);
}

.row[data-type='heading'] {
  padding-top: 1.25rem;
  font: var(--font-heading);
}

.row[data-type='field'] {
  font: var(--font-body-strong);
}

.row[data-type='field'] .rowTexts {
  flex-basis: auto;
}

.row[data-type='section'] {
  padding-top: 1.25rem;
  border-bottom: 1px solid var(--color-border);
  font: var(--font-body-strong);
}

.row[data-type='line'] {
  padding-block: 0.5rem;
  border-bottom: 1px solid var(--color-border);
}

.row[data-type='total'] {
  padding-top: 0.75rem;
  font: var(--font-heading);
}

.warning {
  color: var(--color-warning);
}
