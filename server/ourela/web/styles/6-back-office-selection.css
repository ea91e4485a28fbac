.member-list .row {
  flex-wrap: wrap;
  row-gap: 4px;
}
.member-list .row-heading {
  padding: 4px 0;
}
.member-list .row .checkbox {
  flex: none;
  justify-content: center;
  width: 44px;
  margin: 0 -10px;
}
.member-list a.row-text {
  flex-basis: 5.5rem;
  justify-content: center;
  min-height: 44px;
  color: inherit;
  text-decoration: none;
}
.member-list a.row-text:hover strong {
  color: var(--accent-text);
}
.member-list .row-cell {
  flex: none;
  margin-left: auto;
  font-size: 0.875rem;
}

.selection-bar,
.action-bar {
  position: sticky;
  bottom: max(12px, env(safe-area-inset-bottom));
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 16px;
  padding: 10px 10px 10px 20px;
  border-radius: 32px;
  background: var(--inverse);
  color: var(--on-inverse);
}
.member-list:not(:has([name='id']:checked)) .selection-bar {
  display: none;
}
:is(.selection-bar, .action-bar) > :last-child {
  margin-left: auto;
}
.selection-bar .checkbox {
  gap: 8px;
  color: var(--accent);
}
.selection-bar .checkbox input {
  accent-color: var(--accent);
}
.selection-bar .button {
  flex-grow: 1;
  padding-inline: 14px;
  font-size: 0.875rem;
}
.button.on-inverse {
  background: color-mix(in srgb, var(--on-inverse) 14%, transparent);
  color: var(--on-inverse);
}

.row-choice {
  flex: 1 1 9rem;
}
.row:has(> .row-choice) {
  flex-wrap: wrap;
}
.row:has(> .row-choice) > .row-text {
  flex: 1 1 6rem;
}
.row-body .row-choice {
  flex: 0 1 16.25rem;
  min-width: 0;
}
.one-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.office .chips.encodings {
  flex-wrap: wrap;
  margin-top: 12px;
}
