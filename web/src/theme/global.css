/* Page defaults, and adjustments to Mantine's static classes. Mantine's styles are in a layer, so these win. */
:root {
  --bottom-bar-height: 0px;
}

@media (width < 62em) {
  :root {
    --bottom-bar-height: 3.75rem;
  }
}

html {
  scroll-padding-block: 3rem calc(var(--bottom-bar-height) + 1rem);
}

body {
  background: var(--color-background);
  line-height: 1.4;
  overflow-wrap: break-word;
}

.lucide {
  flex-shrink: 0;
}

:where(a, button, tr):focus-visible {
  outline: 2px solid var(--color-primary);
}

.mantine-Button-root {
  --button-padding-x-md: 1rem;
  font-weight: 600;
}

.mantine-Input-input {
  text-overflow: ellipsis;
}

/* In the error color, a placeholder reads as typed text. */
.mantine-Input-input::placeholder {
  color: var(--color-secondary-text);
}

/* Mantine marks the focus only by the border's color, which is close to the resting one. */
.mantine-Input-input[data-variant='default']:focus-within {
  box-shadow: inset 0 0 0 1px var(--input-bd);
}

.mantine-InputWrapper-label {
  margin-bottom: 0.375rem;
  font: var(--font-caption-strong);
}

.mantine-Modal-title,
.mantine-Drawer-title {
  min-width: 0;
  font: var(--font-metric);
}

.mantine-Overlay-root {
  --overlay-bg: var(--color-backdrop);
}

/* Mantine puts white text on the primary color, which is orange in the dark theme. */
[data-combobox-selected] {
  background: var(--color-warning-background);
  color: var(--color-text);
}

.mantine-Menu-item {
  min-height: 2.5rem;
  font: var(--font-body);
}

.mantine-DatePicker-day[data-outside] {
  opacity: 1;
}

.mantine-Switch-input:not(:checked, :disabled) + .mantine-Switch-track {
  background: var(--color-control-border);
}

/* The outline of a control needs a contrast of 3:1, which Mantine's dark border color lacks. */
[data-mantine-color-scheme='dark'] {
  .mantine-Input-wrapper[data-variant='default']:not([data-error]) {
    --input-bd: var(--color-control-border);
  }

  .mantine-Modal-content {
    box-shadow: 0 0 0 1px var(--color-border);
  }

  .mantine-Notification-root,
  :is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked) {
    border-color: var(--color-control-border);
  }
}

@media (pointer: coarse) {
  .mantine-Button-root,
  .mantine-ActionIcon-root,
  .mantine-Modal-close,
  .mantine-Menu-item {
    min-width: 2.75rem;
    min-height: 2.75rem;
  }

  .mantine-Input-wrapper {
    --input-height-md: 2.875rem;
  }

  /* Safari on iOS zooms in on a focused input with smaller text. */
  .mantine-Input-input {
    font-size: max(1rem, var(--input-fz));
  }
}
