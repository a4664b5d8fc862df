.sidebar {
  display: flex;
  flex-direction: column;
  gap: 0.1875rem;
  height: 100%;
  padding: 1.25rem 0.875rem;
  overflow-y: auto;
  background: var(--color-header);
  color: var(--color-header-text);
}

.sidebar :focus-visible {
  outline: 2px solid var(--color-accent);
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 0.125rem 0 1.375rem 0.625rem;
}

.header button {
  background: var(--color-header-control);
  color: inherit;
}

.spacer {
  flex: 1 0 1rem;
}

.link {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.625rem;
  min-height: 2.75rem;
  padding: 0.25rem 0.5rem 0.25rem 0.75rem;
  border-radius: var(--radius-control);
  color: var(--color-header-secondary-text);
  font-weight: 500;
  text-decoration: none;
}

.link:is(:hover, :active, [aria-current]) {
  background: var(--color-header-control);
  color: var(--color-header-text);
}

.link[aria-current] {
  box-shadow: inset 3px 0 var(--color-accent);
}

.link[data-highlighted='true']:not(:hover, [aria-current]) {
  color: var(--color-accent);
}

.label {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
