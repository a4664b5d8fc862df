/* Icons, buttons, fields and messages of the public pages. */
.icon {
  fill: none;
  flex: none;
  height: 20px;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
  width: 20px;
}
.icon-circle {
  color: var(--control-border);
}
.icon-circle-check {
  color: var(--success);
}
[open] > summary .icon-chevron-down {
  rotate: 180deg;
}

.button,
.icon-button {
  align-items: center;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 10px;
  color: inherit;
  cursor: pointer;
  display: flex;
  font:
    600 16px/21px Onest,
    sans-serif;
  gap: 8px;
  justify-content: center;
  text-decoration: none;
}
.button {
  min-height: 52px;
  padding: 4px 12px;
  width: 100%;
}
.icon-button {
  border: 0;
  color: var(--secondary-text);
  flex: none;
  height: 44px;
  width: 44px;
}
.primary-button {
  background: var(--primary);
  border: 0;
  color: var(--primary-text);
}
.accent-button {
  background: var(--accent);
  border: 0;
  color: var(--accent-text);
}
.text-link {
  color: var(--warning);
  font-weight: 600;
  margin-block: -12px;
  padding-block: 12px;
  text-decoration: none;
  white-space: nowrap;
}
:is(a, button, summary):active {
  opacity: 0.7;
}

[type='radio'] {
  accent-color: var(--warning);
  flex: none;
  height: 22px;
  width: 22px;
}

.name-field {
  display: grid;
  gap: 6px;
  padding-bottom: 72px;
}
.name-field input {
  background: var(--surface);
  border: 1px solid var(--control-border);
  border-radius: 10px;
  color: inherit;
  font:
    16px Onest,
    sans-serif;
  height: 52px;
  padding-inline: 14px;
  scroll-margin-bottom: 130px;
  width: 100%;
}
.name-field [aria-invalid] {
  border-color: var(--danger);
}
.field-error {
  color: var(--danger);
}

.action-bar {
  background: var(--surface);
  border-top: 1px solid var(--border);
  inset: auto 0 0;
  padding-block: 12px;
  position: fixed;
}

.status {
  background: var(--neutral-background);
  border-radius: 999px;
  color: var(--secondary-text);
  font:
    600 12px/16px Onest,
    sans-serif;
  padding: 4px 10px;
}
.status-scheduled {
  background: var(--info-background);
  color: var(--info);
}
.status-in_progress,
.notice {
  background: var(--warning-background);
  color: var(--warning);
}
.status-completed,
.success-notice {
  background: var(--success-background);
  color: var(--success);
}
.status-cancelled {
  background: var(--danger-background);
  color: var(--danger);
}
.notice {
  border-radius: 14px;
  padding: 12px 16px;
}

.toast {
  bottom: 24px;
  left: 50%;
  position: fixed;
  translate: -50%;
  z-index: 1;
}
.toast:not(:empty) {
  background: var(--text);
  border-radius: 10px;
  color: var(--surface);
  padding: 12px 20px;
}

progress {
  appearance: none;
  background: var(--neutral-background);
  border: 0;
  border-radius: 3px;
  flex: 1;
  height: 6px;
  overflow: hidden;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--success-fill);
}
progress::-moz-progress-bar {
  background: var(--success-fill);
}
