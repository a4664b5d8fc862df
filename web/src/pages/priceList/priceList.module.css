.workTypeList {
  position: sticky;
  top: 1rem;
  display: none;
  max-height: calc(100dvh - 2rem);
  overflow-y: auto;
}

@media (width >= 80em) {
  .workTypeList {
    display: block;
  }

  .workTypeSelect {
    display: none;
  }
}

.workTypeOption {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 0.5rem;
  width: 100%;
  padding: 0.625rem 0.75rem;
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  color: inherit;
  font: var(--font-body);
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}

.workTypeOption:hover {
  background: var(--color-row-highlight);
}

.workTypeOption[aria-pressed='true'] {
  background: var(--color-neutral-background);
  font: var(--font-body-strong);
}

.count {
  flex: none;
  color: var(--color-secondary-text);
  font: var(--font-caption);
}

.workType {
  display: flex;
  align-items: baseline;
  gap: 0.5rem;
  padding: 0.625rem 1rem;
  background: var(--color-row-highlight);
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
