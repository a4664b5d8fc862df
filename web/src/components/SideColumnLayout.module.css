.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1rem;
}

@media (width >= 80em) {
  .layout[data-side='left'] {
    grid-template-columns: 20rem minmax(0, 1fr);
  }

  .layout[data-side='right'] {
    grid-template-columns: minmax(0, 1fr) 20rem;
  }
}
