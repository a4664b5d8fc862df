.group {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  min-width: 0;
  max-width: 100%;
}

.chip {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.5rem;
  max-width: 100%;
  min-height: 2.375rem;
  padding: 0 0.75rem;
  border-radius: var(--radius-control);
  background: var(--color-neutral-background);
  color: var(--color-secondary-text);
  font: var(--font-chip);
}

.chip:hover {
  color: var(--color-text);
}

.chip:active {
  opacity: 0.8;
}

.chip[aria-pressed='true'] {
  background: var(--color-primary);
  color: var(--color-primary-text);
}

.count {
  min-width: 1.375rem;
  padding: 0.125rem 0.375rem;
  border-radius: var(--radius-pill);
  background: var(--color-border);
  color: var(--color-text);
  font: var(--font-pill);
  text-align: center;
}

.chip[aria-pressed='true'] .count {
  background: var(--color-header-control);
  color: inherit;
}

@media (width < 48em) {
  .group {
    flex-wrap: nowrap;
    overflow-x: auto;
    scrollbar-width: none;
  }

  .chip {
    min-height: 2.75rem;
    outline-offset: -2px;
  }
}
