.chartCard {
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

/* Mantine gives both neighbours half a pixel of border, which rounds up to two pixels. */
.periodControl > :not(:last-child) {
  border-inline-end-width: 0;
}

@media (width < 36em) {
  .periodControl {
    flex-basis: 100%;
  }
}
