.charts {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem;
}

.charts:empty {
  display: none;
}

.splitCard {
  display: flex;
  flex: 1 1 24rem;
  flex-direction: column;
}

.trendCard {
  flex: 4 1 28rem;
}

.links,
.categories {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(18rem, 100%), 1fr));
  gap: 1rem;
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
