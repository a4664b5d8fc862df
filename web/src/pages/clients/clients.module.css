.table {
  container-type: inline-size;
}

.nameLink {
  color: inherit;
  font: var(--font-body-strong);
}

/* The width from which ClientsTable gives the orders and the money their own columns. */
@container (width >= 680px) {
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

@media (width >= 80em) {
  .columns {
    grid-template-columns: 20rem minmax(0, 1fr);
  }
}
