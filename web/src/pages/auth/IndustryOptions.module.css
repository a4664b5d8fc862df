.options {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(15rem, 100%), 1fr));
  gap: 0.5rem;
}

.option {
  position: relative;
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.625rem;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
}

.option:hover {
  background: var(--color-row-highlight);
}

.option:has(:checked) {
  border-color: var(--color-warning);
}

.option:has(:focus-visible) {
  outline: 2px solid var(--color-primary);
}

.option input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.name {
  flex: 1;
  font: var(--font-body-strong);
}
