.row {
  display: flex;
  align-items: center;
}

.row + .row {
  border-top: 1px solid var(--color-border);
}

.row[data-interactive]:hover {
  background: var(--color-row-highlight);
}

.row[data-interactive]:active {
  background: var(--color-neutral-background);
}

.content {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 0.75rem;
  min-width: 0;
  min-height: 3rem;
  padding: 0.625rem var(--row-padding, 0);
  outline-offset: -2px;
}

.texts {
  flex: 1;
  min-width: 0;
}

.title {
  font: var(--font-body-strong);
}

.subtitle {
  color: var(--color-secondary-text);
  font: var(--font-caption);
}

.actions {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  padding-inline: 0.25rem var(--row-padding, 0);
}
