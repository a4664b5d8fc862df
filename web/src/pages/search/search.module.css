.results {
  height: min(30rem, 56dvh);
  margin-top: 0.5rem;
  overflow-y: auto;

  /* Keeps a section's title in view above its first result. */
  scroll-padding-top: 2.25rem;
}

.result {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  padding: 0.375rem 0.75rem;
  border-radius: var(--radius-control);
  cursor: pointer;
}

.result > svg {
  flex: none;
  color: var(--color-secondary-text);
}

.result[aria-selected='true'] {
  background: var(--color-neutral-background);
  box-shadow: inset 0 0 0 1px var(--color-control-border);
}
