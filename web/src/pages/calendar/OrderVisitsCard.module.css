.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 0.5rem;
  width: 100%;
  padding: 0.375rem var(--row-padding);
  outline-offset: -2px;
}

.row:hover {
  background: var(--color-row-highlight);
}

.row[data-past] {
  color: var(--color-secondary-text);
}

.day {
  flex: 1 1 auto;
}

.hours {
  color: var(--color-secondary-text);
  font: var(--font-caption);
}

@media (pointer: coarse) {
  .row {
    min-height: 2.75rem;
  }
}
