.button.compact {
  flex: none;
  max-width: 100%;
  min-height: 44px;
  padding: 4px 18px;
  font-size: 0.9375rem;
}
.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.round-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--surface);
  color: inherit;
}

.search {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 16px;
  border-radius: 23px;
  background: var(--surface);
  color: var(--secondary);
}
.search:focus-within {
  outline: 2px solid var(--foreground);
}
.search input {
  flex: 1;
  min-width: 0;
  min-height: 46px;
  border: 0;
  outline: 0;
  background: none;
  color: var(--foreground);
  font: inherit;
  font-size: 1rem;
  text-overflow: ellipsis;
}
.office ::placeholder {
  color: var(--secondary);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.chips a {
  padding: 13px 16px;
  border-radius: 22px;
  background: var(--muted);
  color: inherit;
  font-size: 0.8125rem;
  text-decoration: none;
}
.chips a span {
  margin-left: 4px;
  font-weight: 500;
}
.chips a[aria-current] {
  background: var(--foreground);
  color: var(--background);
}

.rows {
  padding: 0 16px;
  border-radius: 24px;
  background: var(--surface);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 12px 0;
  color: inherit;
  font-weight: 500;
  text-decoration: none;
}
.row + .row {
  border-top: 1px solid var(--muted);
}
.row-heading {
  padding-right: 32px;
  color: var(--secondary);
}
.row-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}
.row-body {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 12px;
  min-width: 0;
}
.row-body > .row-text {
  flex-basis: 8.75rem;
}
.report-heading {
  flex-wrap: wrap;
}
.report-heading .row-text {
  flex-basis: 11.25rem;
}
.row-cell {
  width: clamp(6.875rem, 10.5vw, 8.25rem);
}
a.row:hover strong {
  color: var(--accent-text);
}

.avatar,
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: var(--muted);
  object-fit: cover;
}
.avatar {
  border-radius: 50%;
  font-size: 15px;
  font-weight: 700;
}
.avatar.tone-0 {
  background: var(--accent-soft);
  color: var(--accent-text);
}
.avatar.tone-1 {
  background: var(--info-soft);
  color: var(--info);
}
.avatar.tone-2 {
  background: var(--success-soft);
  color: var(--success);
}
.avatar.tone-3 {
  background: var(--warning-soft);
  color: var(--warning);
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}
.figures .card {
  display: flex;
  flex: 1 1 6.875rem;
  flex-direction: column;
  justify-content: space-between;
  color: inherit;
  text-decoration: none;
}
.figures .amount {
  font-size: 2.5rem;
  font-weight: 700;
  letter-spacing: -1.6px;
}

fieldset.field {
  padding: 0;
  border: 0;
}
fieldset.field legend {
  padding: 0 4px;
  font-size: 0.8125rem;
  font-weight: 600;
}
.checkbox-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(8.75rem, 100%), 1fr));
  padding: 0 4px;
}
.form-image {
  width: 140px;
  height: 140px;
  border-radius: 16px;
  object-fit: cover;
}
.quoted-text {
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--background);
  white-space: pre-wrap;
}
::file-selector-button {
  margin-right: 12px;
  padding: 6px 14px;
  border: 0;
  border-radius: 16px;
  background: var(--muted);
  color: inherit;
  font: inherit;
  font-weight: 600;
}

/* Large text on a phone. */
@media (max-width: 17em) {
  .office .row > :is(.avatar, .thumbnail) {
    display: none;
  }
  .office .badge {
    white-space: normal;
  }
}
