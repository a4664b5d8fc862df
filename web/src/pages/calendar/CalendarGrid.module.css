.frame {
  position: relative;
  flex: 1;
  min-height: 26rem;
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
  isolation: isolate;
}

/* FullCalendar needs a definite height, which a flex item of the page does not have. */
.viewport {
  position: absolute;
  inset: 0;
}

/* A doubled class overrides the theme, whatever the order of the style sheets. */
.dayHeader.dayHeader {
  display: flex;
  flex-flow: row wrap;
  align-items: center;
  justify-content: center;
  gap: 0 0.25rem;
  margin: 0.375rem 0;
  color: var(--color-secondary-text);
  font: var(--font-caption);
}

.dayNumber {
  display: inline-grid;
  place-items: center;
  width: 1.75rem;
  height: 1.75rem;
  border-radius: var(--radius-pill);
  font: var(--font-caption-strong);
}

.dayHeader .dayNumber {
  color: var(--color-text);
  font: var(--font-body-strong);
}

.dayNumber[data-today] {
  background: var(--color-accent);
  color: var(--color-accent-text);
}

.frame .axisLabel {
  width: min-content;
  white-space: normal;
  color: var(--color-secondary-text);
  font-size: var(--mantine-font-size-xs);
  overflow-wrap: normal;
}

.otherMonthDay {
  background: color-mix(
    in srgb,
    var(--color-background) 55%,
    var(--color-surface)
  );
}

.event.event {
  border-radius: 0.375rem;
}

.line,
.block {
  flex: 1;
  min-width: 0;
  overflow: hidden;
  font: var(--font-pill);
  overflow-wrap: normal;
  container-type: inline-size;
}

.line {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  padding: 0.125rem 0.25rem;
}

.line > svg,
.line > .time {
  flex: none;
}

.block {
  padding: 0.125rem 0 0 0.25rem;
}

@media (width >= 48em) {
  .event:has(.block) {
    border-left: 3px solid var(--fc-event-contrast-color);
  }
}

.time,
.title,
.address {
  overflow: hidden;
  text-overflow: ellipsis;
}

.line > .title,
.address {
  white-space: nowrap;
}

.time,
.address {
  font-weight: 400;
}

@container (width < 4rem) {
  .line > svg,
  .time,
  .address {
    display: none;
  }

  .title {
    text-overflow: clip;
  }
}

/* No word fits across a phone's week column, so the title runs down the block. */
@container (width < 2.75rem) {
  .block > .title {
    margin-left: -0.125rem;
    line-height: 1;
    white-space: nowrap;
    writing-mode: vertical-lr;
  }
}

@container (width < 0.75rem) {
  .block > .title {
    opacity: 0;
  }
}
