.workType {
  display: flex;
  align-items: baseline;
  gap: 0.5rem;
  padding: 1rem 1rem 0.5rem;
}

.item {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 1rem;
  width: 100%;
  min-height: 2.75rem;
  padding: 0.5rem 1rem;
  font: var(--font-body);
  outline-offset: -2px;
}

.item:hover {
  background: var(--color-row-highlight);
}

.item:active {
  background: var(--color-neutral-background);
}

.name {
  flex: 1 1 16rem;
  min-width: 0;
}

.price {
  font: var(--font-body-strong);
}

.unit {
  width: 7rem;
  margin-left: -0.5rem;
  color: var(--color-secondary-text);
}

.dropArea {
  border: 1px dashed var(--color-control-border);
  border-radius: var(--radius-card);
}

.dropArea[data-active] {
  border-color: var(--color-accent);
  background: var(--color-background);
}
