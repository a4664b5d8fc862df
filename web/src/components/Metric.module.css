.strip {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem 1rem;
}

.strip > * {
  flex: 1 1 7rem;
}

.value {
  font: var(--font-title);
  white-space: nowrap;
}

.strip:has(> :nth-child(6)) .value {
  font: var(--font-metric);
}

@media (width < 80em) {
  .value {
    font: var(--font-metric);
  }
}

@media (width < 48em) {
  .strip > * {
    flex-basis: 40%;
  }
}
