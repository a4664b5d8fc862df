.header,
.heading,
.actions {
  display: flex;
  align-items: center;
  gap: 0.625rem;
}

.header,
.actions {
  flex-wrap: wrap;
}

.heading {
  flex: 1 1 14rem;
  min-width: 0;
  min-height: 3.125rem;
}

.texts {
  flex: 1;
  min-width: 0;
}

/* Enlarges the touch target without moving the title. */
.breadcrumb {
  margin-block: -0.75rem;
  padding-block: 0.75rem;
}

@media (width >= 80em) {
  .heading {
    flex-basis: 34rem;
  }
}

@media (width < 80em) {
  .header[data-long-title] .heading {
    flex-basis: 100%;
    align-items: start;
  }
}

@media (width < 36em) {
  .heading > button {
    align-self: start;
    margin-top: 0.25rem;
  }

  .actions {
    flex-basis: 100%;
  }

  .actions > :global(.mantine-Button-root) {
    flex-grow: 1;
  }
}
