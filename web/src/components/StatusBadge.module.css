.badge {
  position: relative;
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 0.25rem;
  width: fit-content;
  max-width: 100%;
  padding: 0.25rem 0.625rem;
  border: 0;
  border-radius: var(--radius-pill);
  font: var(--font-pill);
}

.label {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

button.badge {
  cursor: pointer;
}

button.badge:active {
  opacity: 0.8;
}

/* Extends the touch target to 44 px. */
button.badge::after {
  content: '';
  position: absolute;
  inset: -0.625rem 0;
}
