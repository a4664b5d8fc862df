.cell {
  flex: 1;
  width: auto;
  height: auto;
}

.cell .input {
  height: 3.5rem;
  color: var(--color-text);
  font: var(--font-title);
}

/* Enlarges the touch target without changing the line's height. */
.editButton {
  margin-block: -0.8125rem;
  padding-block: 0.8125rem;
}
