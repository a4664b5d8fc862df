.strip {
  --column-width: max(7.5rem, var(--value-length) * 0.52em + 0.5em);
  display: grid;
  grid-template-columns: repeat(
    auto-fit,
    minmax(min(var(--column-width), 100%), 1fr)
  );
  gap: 0.75rem 1rem;
}

.value {
  white-space: nowrap;
}

/* The strip has the font of its values, because its column width is in em. */
.strip,
.value {
  font: var(--font-title);
}

.strip:has(> :nth-child(6)),
.strip:has(> :nth-child(6)) .value {
  font: var(--font-metric);
}

@media (width < 80em) {
  .strip,
  .value {
    font: var(--font-metric);
  }
}
