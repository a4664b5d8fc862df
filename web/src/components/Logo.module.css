.logo {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  font: var(--font-title);
}
