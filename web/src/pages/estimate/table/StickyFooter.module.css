.footer {
  margin-inline: 0.5rem;
}

@media (width >= 62em) and (height >= 36em) {
  .footer {
    position: sticky;
    bottom: 0;
    z-index: 1;
    background: var(--color-surface);
    box-shadow: 0 -1px var(--color-border);
  }

  /* Keeps the focused cell above up to four lines of totals, and above a notice. */
  html:has(.footer) {
    scroll-padding-bottom: 8.5rem;
  }

  html:has(.footer [role='status']) {
    scroll-padding-bottom: 13rem;
  }
}
