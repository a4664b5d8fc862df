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

.table {
  container-type: inline-size;
}

.titleLink {
  color: inherit;
  font: var(--font-body-strong);
}

/* The width from which OrdersTable gives the status and the balance their own columns. */
@container (width >= 560px) {
  .narrowDetails {
    display: none;
  }
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1rem;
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

  .columns {
    grid-template-columns: minmax(0, 1fr) 20rem;
  }
}
