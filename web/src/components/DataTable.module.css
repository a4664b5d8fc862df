.container {
  padding-inline: 0.5rem;
  overflow-anchor: none;
}

.table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;
}

.table th {
  position: sticky;
  top: 0;
  z-index: 1;
  height: 2.5rem;
  padding: 0 0.5rem;
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
  color: var(--color-secondary-text);
  font: var(--font-caption);
  font-weight: 500;
  text-align: left;
}

/* With one visible column, the table reads as a list. */
.table th:only-child {
  display: none;
}

.table th[aria-sort] {
  color: var(--color-text);
}

.table [data-align='right'] {
  text-align: right;
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  min-width: 1.5rem;
  min-height: 2.375rem;
  font: inherit;
  text-align: inherit;
}

.sortButton:hover {
  color: var(--color-text);
}

.row > td {
  height: 2.75rem;
  padding: 0.5rem;
}

.row:not(:last-child) > td {
  border-bottom: 1px solid var(--color-border);
}

.row[tabindex] {
  outline-offset: -2px;
  cursor: pointer;
}

.row[tabindex]:hover {
  background: var(--color-row-highlight);
}

.row[tabindex]:active {
  background: var(--color-neutral-background);
}
