.task {
  display: flex;
  padding-left: var(--row-padding, 0);
}

.task + .task {
  border-top: 1px solid var(--color-border);
}

.task:hover {
  background: var(--color-row-highlight);
}

.checkbox {
  z-index: 1;
  display: grid;
  flex: none;
  place-items: center;
  width: 2.75rem;
  margin-inline: -0.625rem calc(-1 * var(--row-padding, 0px));
  cursor: pointer;
}

.item {
  position: relative;
}

.item[data-dragged] {
  opacity: 0.4;
}

.item[data-drop]::after {
  position: absolute;
  inset: 0 0 auto;
  height: 2px;
  background: var(--color-accent);
  content: '';
}

.item[data-drop='bottom']::after {
  inset: auto 0 0;
}

.handle {
  display: flex;
  padding: 0.5rem 0.25rem;
  color: var(--color-control-border);
  cursor: grab;
}

@media (pointer: coarse), (width < 36em) {
  .handle {
    display: none;
  }
}
