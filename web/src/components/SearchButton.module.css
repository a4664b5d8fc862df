.button {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.625rem;
  height: 2.625rem;
  padding: 0 0.8125rem;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  color: var(--color-secondary-text);
  font: var(--font-caption);
}

.button:is(:hover, :active) {
  border-color: var(--color-control-border);
}

.label {
  display: flex;
  justify-content: space-between;
  width: 12.5rem;
}

.label kbd {
  font: inherit;
}

@media (width < 80em) {
  .label {
    display: none;
  }
}

@media (pointer: coarse) {
  .button {
    height: 2.75rem;
  }
}
