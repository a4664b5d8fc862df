/** Returns the text and background colors of `tone`: neutral, info, warning, success or danger. */
export function getToneStyle(tone) {
  return {
    color: `var(--color-${tone})`,
    background: `var(--color-${tone}-background)`,
  };
}
