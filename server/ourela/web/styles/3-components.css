.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.9;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--muted);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 4px;
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.9px;
}
.card {
  padding: 18px 16px;
  border-radius: 24px;
  background: var(--surface);
}
.dashed-line {
  border: 0;
  border-top: 1.5px dashed var(--border);
  opacity: 0.5;
}
.contact-link {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  margin: -7px 0;
  text-decoration: none;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 4px 24px;
  border: 0;
  border-radius: 26px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  letter-spacing: -0.3px;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}
.button:disabled:not([aria-busy='true']) {
  opacity: 0.4;
}
.button[aria-busy='true']::before {
  content: '';
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  box-sizing: border-box;
  animation: spin 0.8s linear infinite;
}
.button[aria-busy='true'] .icon {
  display: none;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
.button.secondary {
  background: var(--muted);
  color: var(--foreground);
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--muted);
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.notice {
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--accent-soft);
  font-weight: 500;
}

:is(.badge, .notice).success {
  background: var(--success-soft);
  color: var(--success);
}
:is(.badge, .notice).warning {
  background: var(--warning-soft);
  color: var(--warning);
}
:is(.badge, .notice).info {
  background: var(--info-soft);
  color: var(--info);
}
:is(.badge, .notice, .button).danger {
  background: var(--danger-soft);
  color: var(--danger);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}
.field > label {
  padding: 0 4px;
  font-size: 0.8125rem;
  font-weight: 600;
}
.field p {
  padding: 0 4px;
}

.field > :is(input, select, textarea) {
  width: 100%;
  min-height: 50px;
  padding: 13px 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}

.field > textarea {
  resize: vertical;
}
.field > select {
  padding-right: 44px;
  background-image: url('/static/chevron-down.svg');
  background-position: right 14px center;
  background-repeat: no-repeat;
  text-overflow: ellipsis;
  appearance: none;
}
.field > :focus-visible {
  outline-offset: -1px;
}
.field > [readonly] {
  border-color: transparent;
  background: var(--muted);
  field-sizing: content;
  resize: none;
}
.field > [aria-invalid='true'] {
  outline: 2px solid var(--danger);
  outline-offset: -1px;
}
.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 500;
}
.field-error .icon {
  width: 16px;
  height: 1.4em;
}

.upload-progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--muted);
  appearance: none;
}
.upload-progress::-webkit-progress-bar {
  background: none;
}
.upload-progress::-webkit-progress-value {
  background: var(--accent);
}
.upload-progress::-moz-progress-bar {
  background: var(--accent);
}

.dialog {
  width: min(24rem, 100% - 48px);
  margin: auto;
  padding: 24px 20px 20px;
  border: 1px solid var(--muted);
  border-radius: 28px;
  background: var(--background);
  color: inherit;
}
.dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  max-width: 21.25rem;
  margin: 0 auto;
  padding: 24px 0;
  text-align: center;
}

.stitched-circle {
  display: grid;
  place-items: center;
  width: 96px;
  height: 96px;
  margin: 12px 0 24px;
  border-radius: 50%;
  outline: 1.5px dashed var(--accent);
  outline-offset: 10px;
  background: var(--accent-soft);
  color: var(--accent-text);
}

.stitched-circle .icon {
  width: 38px;
  height: 38px;
  stroke-width: 1.6;
}

.field > .checkbox,
.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  font-size: 0.9375rem;
  font-weight: 500;
}
.checkbox input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: var(--accent-text);
}

.offline-notice {
  position: sticky;
  top: 0;
  z-index: 10;
  margin: 0;
  padding: 10px 16px;
  background: var(--warning-soft);
  color: var(--warning);
  font-weight: 600;
  text-align: center;
}

button[aria-disabled='true'] {
  opacity: 0.45;
  cursor: not-allowed;
}

.newer-value {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
