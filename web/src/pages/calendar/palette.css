/* FullCalendar's classic theme in the app's colors. Its popover and drag preview can be outside the grid's element. */
:root {
  --fc-classic-primary: var(--color-primary);
  --fc-classic-primary-foreground: var(--color-primary-text);
  --fc-classic-highlight: color-mix(
    in srgb,
    var(--color-accent) 30%,
    transparent
  );
  --fc-classic-today: transparent;
  --fc-classic-now: var(--color-danger-fill);
  --fc-classic-background: var(--color-surface);
  --fc-classic-faint: var(--color-background);
  --fc-classic-muted: var(--color-neutral-background);
  --fc-classic-strong: var(--color-border);
  --fc-classic-foreground: var(--color-text);
  --fc-classic-faint-foreground: var(--color-secondary-text);
  --fc-classic-muted-foreground: var(--color-secondary-text);
  --fc-classic-border: var(--color-border);
  --fc-classic-strong-border: var(--color-control-border);
}
