.splitCard {
  display: flex;
  flex-direction: column;
}

.cards,
.categories {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  gap: 1rem;
}

.cards:empty {
  display: none;
}

.categories {
  gap: 0.75rem 2rem;
  margin-top: 0.75rem;
}

.table {
  container-type: inline-size;
}

/* The width from which a table gives these details their own columns: WIDE_TABLE_WIDTH. */
@container (width >= 640px) {
  .narrowDetails {
    display: none;
  }
}

@media (width < 36em) {
  .periodControl {
    flex-basis: 100%;
  }
}
