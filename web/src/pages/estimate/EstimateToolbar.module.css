.variant {
  display: inline-flex;
  align-items: center;
  gap: 0.3rem;
  max-width: 100%;
  min-height: 1.75rem;
  padding-inline: 0.625rem;
  border-radius: var(--radius-pill);
  background: var(--color-neutral-background);
  color: var(--color-neutral);
  font: var(--font-caption-strong);
  white-space: nowrap;
}

.variant:hover {
  color: var(--color-text);
}

.variant[aria-pressed='true'] {
  background: var(--color-warning-background);
  color: var(--color-warning);
}

.variantName {
  max-width: 14rem;
  overflow: hidden;
  text-overflow: ellipsis;
}

@media (pointer: coarse) {
  .variant {
    min-height: 2.75rem;
  }
}
