.row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  gap: 1rem 0.75rem;
}

.segments {
  flex-wrap: wrap;
  background: var(--color-neutral-background);
}

.segment {
  padding: 0.5rem;
  font: var(--font-chip);
}

.segment[data-active] {
  background: var(--color-primary);
  color: var(--color-primary-text);
}

/* The label draws the selection, because the sliding indicator cannot follow segments that wrap. */
.indicator,
.segment::before {
  display: none;
}

@media (pointer: coarse) {
  .segment {
    padding-block: 0.8125rem;
  }
}
