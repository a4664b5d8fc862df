/* The public estimate and report. */
@import url('controls.css');

[hidden] {
  display: none !important;
}
ul {
  list-style: none;
  padding: 0;
}
strong {
  font-weight: 600;
}
summary::-webkit-details-marker {
  display: none;
}

.row {
  align-items: center;
  display: flex;
  gap: 12px;
}
.row-text {
  display: grid;
  flex: 1;
}
.amount {
  white-space: nowrap;
}
.copyable {
  -webkit-user-select: all;
  user-select: all;
}

.page-header .caption {
  color: var(--header-secondary-text);
}
.page-header h1 {
  margin-bottom: 4px;
}
.long-title {
  font-size: 19px;
  line-height: 25px;
}
.issuer {
  align-items: center;
  display: flex;
  gap: 10px;
  margin-bottom: 16px;
}
.issuer-mark {
  background: var(--header-text);
  border-radius: 10px;
  color: var(--header);
  display: grid;
  flex: none;
  font-weight: 600;
  height: 44px;
  max-width: 88px;
  min-width: 44px;
  object-fit: contain;
  padding: 4px;
  place-items: center;
}
.call-link {
  align-items: center;
  border: 1px solid var(--header-border);
  border-radius: 22px;
  color: inherit;
  display: flex;
  flex: none;
  gap: 8px;
  height: 44px;
  padding-inline: 11px;
  text-decoration: none;
}
@media (max-width: 600px) {
  .call-link span {
    display: none;
  }
}

.checklist li {
  display: flex;
  gap: 10px;
  padding-block: 7px;
}

.photo-grid {
  display: grid;
  gap: 8px;
  grid-template-columns: repeat(3, 1fr);
}
.photo-grid a {
  position: relative;
}
.photo-grid img {
  aspect-ratio: 4 / 3;
  background: var(--neutral-background);
  border-radius: 10px;
  display: block;
  object-fit: cover;
  width: 100%;
}
.photo-grid .status {
  border-radius: 7px;
  bottom: 4px;
  left: 4px;
  margin-right: 4px;
  padding: 2px 6px;
  position: absolute;
}

/* The amount moves to its own line before a word of the title would break. */
.section-title,
.variant label {
  flex-wrap: wrap;
  justify-content: end;
  min-height: 44px;
  row-gap: 0;
}
:is(.section-title, .variant label) .row-text {
  display: block;
  max-width: 100%;
  overflow-wrap: break-word;
}
.section-title {
  cursor: pointer;
  font-weight: 600;
  padding-block: 8px;
}
.line-list li {
  border-top: 1px solid var(--border);
  padding-block: 8px;
}
.value-list {
  display: grid;
  gap: 6px;
}
.value-list dt {
  color: var(--secondary-text);
}
.primary-row {
  font-weight: 700;
}
.primary-row dt {
  color: inherit;
}

.balance .primary-row:last-child {
  border-top: 1px solid var(--border);
  display: block;
  margin-top: 6px;
  padding-top: 12px;
}
.balance .primary-row:last-child dt {
  color: var(--secondary-text);
  font-weight: 400;
}
.balance .primary-row:last-child dd {
  font-size: min(32px, 8.5vw);
  line-height: 38px;
}

.bank-details {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
  justify-content: center;
  padding-top: 12px;
}
.bank-details figure {
  text-align: center;
  width: 256px;
}
.bank-details img {
  border-radius: 10px;
  width: 100%;
}
.bank-details ul {
  flex: 1 1 256px;
}

.variant:has(:checked),
.approved-variant {
  outline: 2px solid var(--accent);
}
.variant label strong {
  display: block;
}
.variant > .caption {
  white-space: pre-line;
}
.variant-total {
  font-size: 17px;
  font-weight: 700;
}
.variant .value-list {
  border-top: 1px solid var(--border);
  padding-top: 12px;
}

/* The button names the total of the checked variant, without a script. */
[data-option-total] {
  display: none;
}
form:has([data-option='1']:checked) [data-option-total='1'],
form:has([data-option='2']:checked) [data-option-total='2'],
form:has([data-option='3']:checked) [data-option-total='3'],
form:has([data-option='4']:checked) [data-option-total='4'],
form:has([data-option='5']:checked) [data-option-total='5'],
form:has([data-option='6']:checked) [data-option-total='6'],
form:has([data-option='7']:checked) [data-option-total='7'],
form:has([data-option='8']:checked) [data-option-total='8'],
form:has([data-option='9']:checked) [data-option-total='9'],
form:has([data-option='10']:checked) [data-option-total='10'] {
  display: inline;
}

.unavailable {
  display: grid;
  gap: 12px;
  justify-items: center;
  max-width: 400px;
  padding-top: 25vh;
  text-align: center;
}
.unavailable .icon {
  background: var(--neutral-background);
  border-radius: 20px;
  height: 72px;
  padding: 20px;
  width: 72px;
}
.unavailable :is(p, .icon) {
  color: var(--secondary-text);
}
