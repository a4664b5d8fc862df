/* Keeps a focused field clear of the sticky header and footer. */
.content {
  scroll-padding-block: 6rem;
}

.footer {
  position: sticky;
  bottom: 0;
  z-index: 3;
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 0.5rem;
  margin: 0.9375rem calc(-1 * var(--mb-padding)) calc(-1 * var(--mb-padding));
  padding: 0.75rem var(--mb-padding);
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
}

@media (width < 36em) {
  .inner {
    align-items: flex-end;
    padding: 0;
  }

  .content:not([data-full-screen]) {
    flex-basis: 100%;
    max-height: 94dvh;
    border-end-start-radius: 0;
    border-end-end-radius: 0;
  }

  .footer > * {
    flex-grow: 1;
  }
}
