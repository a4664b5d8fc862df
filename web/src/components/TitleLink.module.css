.link {
  color: inherit;
  font: var(--font-body-strong);
  text-decoration: none;
}

.link:hover {
  text-decoration: underline;
}
