.filters {
  display: flex;
  flex: 1 1 46rem;
  flex-wrap: wrap;
  gap: 0.5rem;
}

.filters > * {
  flex: 1 1 8.5rem;
  min-width: 0;
}

.filters > :first-child {
  flex: 2 1 16rem;
}

.secondary {
  color: var(--color-secondary-text);
}

.caption {
  display: -webkit-box;
  overflow: hidden;
  color: var(--color-secondary-text);
  font: var(--font-caption);
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.balance {
  font: var(--font-body-strong);
}

.statusLine {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.375rem;
  margin-top: 0.375rem;
  font: var(--font-caption-strong);
}

.paidBar {
  width: 5.25rem;
  height: 0.25rem;
  margin: 0.25rem 0 0 auto;
  border-radius: var(--radius-pill);
  background: linear-gradient(
    to right,
    var(--color-success-fill) var(--paid-percent),
    var(--color-border) 0
  );
}

.side {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(17rem, 100%), 1fr));
  gap: 1rem;
}

.headerClient {
  margin-top: 0.25rem;
}

@media (width >= 80em) {
  /* The side column shows the client. */
  .headerClient {
    display: none;
  }
}
