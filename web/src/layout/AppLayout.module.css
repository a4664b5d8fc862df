.layout {
  display: flex;
  min-height: 100dvh;
}

.sidebar {
  position: sticky;
  top: 0;
  flex: none;
  width: 14.5rem;
  height: 100dvh;
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 1rem;
  min-width: 0;
  max-width: 96rem;
  margin-inline: auto;
  padding: 1.25rem 1.75rem calc(var(--bottom-bar-height) + 1.5rem);
}

/* The delay hides the effect when the next page's chunk is cached. */
.content[aria-busy='true'] {
  opacity: 0.6;
  transition: opacity 200ms 200ms;
}

.skipLink {
  position: fixed;
  top: 0.5rem;
  left: 0.5rem;
  z-index: var(--mantine-z-index-max);
  padding: 0.75rem 1rem;
  border-radius: var(--radius-control);
  background: var(--color-accent);
  color: var(--color-accent-text);
}

.skipLink:not(:focus) {
  translate: 0 -200%;
}

@media (width < 48em) {
  .content {
    padding-top: 0.75rem;
    padding-inline: 1rem;
  }
}
