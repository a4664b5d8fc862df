.card {
  --row-padding: 0px;
  min-width: 0;
  padding: 1rem;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
}

.card[data-flush] {
  --row-padding: 1rem;
  padding: 0.5rem 0;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  margin-bottom: 0.5rem;
}

.card[data-flush] > .header {
  padding: 0.5rem 1rem 0;
}
