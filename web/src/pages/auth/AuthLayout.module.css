.header {
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  padding: 1.5rem 1.25rem;
  border-radius: 0 0 var(--radius-header) var(--radius-header);
  background: var(--color-header);
  color: var(--color-header-text);
}

.title {
  margin: 0;
  font: var(--font-title);
}

.subtitle {
  margin: 0.375rem 0 0;
  color: var(--color-header-secondary-text);
}

.content {
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 1rem;
}

@media (width >= 62em) {
  .layout {
    display: grid;
    grid-template-columns: minmax(0, 5fr) minmax(0, 7fr);
    min-height: 100dvh;
  }

  .header {
    padding: 2.5rem 3.5rem 4.5rem;
    border-radius: 0;
  }

  .introduction {
    max-width: 28rem;
    margin-block: auto;
  }

  .title {
    font: var(--font-amount);
  }

  .subtitle {
    margin-top: 0.75rem;
    font-size: var(--mantine-font-size-lg);
  }

  .content {
    padding: 2rem;
  }
}
