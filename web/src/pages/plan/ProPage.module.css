.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1rem;
}

@media (min-width: 75em) {
  .columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.purchase {
  border: 1px solid var(--color-accent);
  border-bottom-width: 6px;
}

.period {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.75rem;
  border: 2px solid var(--color-border);
  border-radius: var(--radius-control);
}

.period[data-checked] {
  border-color: var(--color-accent);
  background: var(--color-warning-background);
}

.indicator:not([data-checked]) {
  border-color: var(--color-control-border);
}

.price {
  font: var(--font-title);
  white-space: nowrap;
}

.amount {
  font: var(--font-amount);
}

.qrCode {
  width: 100%;
  max-width: 15rem;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
}

.comparison {
  width: 100%;
  border-collapse: collapse;
}

.comparison :is(th, td) {
  padding: 0.625rem 0.375rem;
  font: var(--font-caption-strong);
  text-align: center;
  overflow-wrap: normal;
}

.comparison tbody tr {
  border-top: 1px solid var(--color-border);
}

.comparison tbody th {
  padding-left: 0;
  font: var(--font-body);
  text-align: left;
}

.comparison tr > :not(:first-child) {
  width: 20%;
}

.comparison tr > :last-child {
  background: var(--color-warning-background);
}

.comparison thead th:last-child {
  border-radius: var(--radius-control) var(--radius-control) 0 0;
}

.comparison tbody tr:last-child > :last-child {
  border-radius: 0 0 var(--radius-control) var(--radius-control);
}

.comparison svg {
  vertical-align: middle;
}

@media (max-width: 36em) {
  .comparison :is(th, td) {
    padding-inline: 0.125rem;
    font: var(--font-pill);
  }

  .comparison tbody th {
    font: var(--font-caption);
  }
}
