.message {
  color: var(--color-secondary-text);
  white-space: pre-line;
}

.option {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
  width: 100%;
  min-height: 2.75rem;
  padding: 0.5rem 0.75rem;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  outline-offset: -2px;
}

.option + .option {
  margin-top: 0.5rem;
}

.option:is(:hover, :active, [aria-current='true']) {
  background: var(--color-neutral-background);
}

.notifications[data-position='bottom-center'] {
  bottom: calc(var(--bottom-bar-height) + 1rem);
}
