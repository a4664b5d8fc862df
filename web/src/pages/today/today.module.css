.columns {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 1rem;
}

.main,
.side {
  display: flex;
  flex-direction: column;
  gap: 1rem;
  min-width: 0;
}

.main {
  flex: 8 1 32rem;
}

.side {
  flex: 1 1 20rem;
}

.side:empty {
  display: none;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: 1rem;
}

.tile {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  color: inherit;
  text-decoration: none;
}

.tile:hover {
  box-shadow: 0 0 0 1px var(--color-control-border);
}

.visit {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75rem;
  padding: 0.75rem 1rem;
}

.visit + .visit {
  border-top: 1px solid var(--color-border);
}

.time {
  align-self: start;
  width: 3.25rem;
  font: var(--font-heading);
}

.visitTexts {
  flex: 999 1 11rem;
  min-width: 0;
  padding-left: 0.75rem;
  border-left: 3px solid var(--color-border);
}

.visitTexts[data-current] {
  border-color: var(--color-accent);
}
