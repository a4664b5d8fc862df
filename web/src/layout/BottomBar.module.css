.bar {
  position: fixed;
  inset: auto 0 0;
  z-index: var(--mantine-z-index-app);
  display: flex;
  height: var(--bottom-bar-height);
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
}

.tab {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.25rem;
  outline-offset: -2px;
  color: var(--color-secondary-text);
  font: var(--font-tab);
  text-decoration: none;
}

.tab:active {
  background: var(--color-neutral-background);
}

/* The menu button stands for every section without a tab. */
.tab[aria-current],
.bar:not(:has([aria-current])) button.tab {
  color: var(--color-text);
  font-weight: 700;

  &::before {
    content: '';
    position: absolute;
    top: -1px;
    width: 2.75rem;
    height: 3px;
    border-radius: var(--radius-pill);
    background: var(--color-accent);
  }
}
