@media screen {
  .quote-page {
    background: var(--background);
    font-size: 0.9375rem;
  }
  .quote-page main {
    display: flex;
    flex-direction: column;
    max-width: 35rem;
    min-height: 100dvh;
    margin: 0 auto;
    padding: 24px 16px 0;
  }
  .quote-page .paper-only,
  .quote-page .quote-number,
  .quote-page thead {
    display: none;
  }

  .quote-page .quote-header {
    gap: 12px;
    padding: 0 4px 24px;
    border: 0;
    font-size: 0.8125rem;
  }
  .quote-page .quote-name {
    font-size: 1rem;
  }
  .quote-page .quote-logo {
    max-width: 108px;
    max-height: 44px;
  }
  .quote-contact {
    display: grid;
    flex: none;
    place-items: center;
    width: 44px;
    height: 44px;
    border-radius: 50%;
    background: var(--surface);
    color: inherit;
  }
  .quote-greeting {
    margin-bottom: 16px;
  }
  .quote-greeting .notice {
    margin-top: 14px;
  }

  .quote-page .quote-sheet {
    display: flex;
    flex-direction: column;
    padding: 12px 16px 14px;
    border-radius: 24px;
    background: var(--surface);
  }
  .quote-page .quote-sheet + .quote-sheet,
  .quote-page .quote-note + .quote-sheet {
    margin-top: 10px;
  }
  .quote-cover {
    width: calc(100% + 32px);
    max-width: none;
    max-height: 300px;
    margin: -12px -16px 14px;
    border-radius: 24px 24px 0 0;
    object-fit: cover;
  }

  /* The name and the amount share the first line. The details, then quantity × price, follow. */
  .quote-page .quote-lines tr {
    position: relative;
    display: flex;
    flex-wrap: wrap;
    align-content: center;
    padding: 6px 0;
  }
  .quote-page .quote-lines .has-photo {
    min-height: 68px;
    padding-left: 68px;
  }
  .quote-page .quote-lines tr::after {
    content: '';
    width: 100%;
  }
  .quote-page .quote-lines td {
    padding: 0;
    border: 0;
  }
  .quote-page .quote-item {
    display: contents;
  }
  .quote-page .has-photo .quote-thumbnail {
    position: absolute;
    top: 6px;
    left: 0;
    width: 56px;
    height: 56px;
  }
  .quote-page .quote-description {
    flex: 1 1 8rem;
    font-size: 1rem;
    letter-spacing: -0.3px;
  }
  .quote-page .quote-details {
    order: 1;
    width: 100%;
    font-size: 0.875rem;
  }
  .quote-page .quote-quantity,
  .quote-page .quote-unit-price {
    order: 2;
    color: var(--secondary);
    font-size: 0.8125rem;
  }
  .quote-page .quote-quantity::after {
    content: '\a0×\a0';
  }
  .quote-page .quote-sheet .quote-amount {
    margin-left: auto;
    padding-left: 12px;
    font-size: 1rem;
    font-weight: 600;
    white-space: nowrap;
  }
  .quote-cover ~ .quote-lines tr:first-child :is(.quote-description, .quote-amount) {
    font-size: 1.25rem;
    font-weight: 700;
  }

  .quote-page .quote-options {
    padding-block: 2px;
  }
  .quote-page .quote-option-text {
    flex-basis: 5rem;
  }
  .quote-page .quote-option {
    flex-wrap: wrap;
    row-gap: 4px;
    min-height: 60px;
    cursor: pointer;
  }
  .quote-page .quote-option:last-child {
    border: 0;
  }
  .quote-page .quote-option input {
    display: grid;
    place-content: center;
    width: 24px;
    height: 24px;
    border: 2px solid var(--border);
    border-radius: 8px;
    appearance: none;
  }
  .quote-page .quote-option input:checked {
    border-color: var(--foreground);
    background: var(--foreground);
  }
  .quote-page .quote-option input:checked::before {
    content: '';
    width: 6px;
    height: 11px;
    border: solid var(--surface);
    border-width: 0 2px 2px 0;
    transform: translateY(-1px) rotate(45deg);
  }
  .quote-options ~ :is(.notice, noscript) {
    margin-top: 10px;
  }
  .quote-options ~ [hidden] {
    display: none;
  }

  .quote-page .quote-totals {
    width: auto;
    min-width: 0;
    margin: 0;
  }
  [aria-busy='true'] > .quote-totals {
    opacity: 0.5;
  }
  .quote-page .quote-totals > div {
    flex-wrap: wrap;
    row-gap: 0;
    margin: 0;
    padding: 3px 0;
    background: none;
  }
  .quote-page .quote-totals > div + .quote-total,
  .quote-page .quote-lines + .quote-totals > .quote-total {
    margin-top: 6px;
    padding-top: 8px;
    border-top: 1.5px dashed var(--border);
    border-radius: 0;
  }
  .quote-page .quote-totals dd {
    margin-left: auto;
  }
  .quote-page .quote-total dd {
    font-size: clamp(25px, 9vw, 1.7em);
  }
  .quote-page .quote-facts:not(.paper-only) {
    display: block;
    order: 1;
    margin: 0;
  }
  .quote-page .quote-facts > :not(.paper-only) {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    column-gap: 16px;
    padding: 3px 0;
  }
  .quote-page .quote-facts dd {
    margin-left: auto;
    font-weight: 600;
  }

  .quote-page .quote-note h2 {
    margin: 0 4px 8px;
  }
  .quote-page .quote-note p {
    padding: 16px;
    border-radius: 24px;
    background: var(--surface);
    font-weight: 400;
  }

  .quote-page .quote-references div {
    display: block;
    padding: 0;
    columns: 2;
  }
  .quote-page .quote-references img {
    display: block;
    width: 100%;
    height: auto;
    margin-bottom: 8px;
    border-radius: 20px;
  }

  .quote-print {
    align-self: center;
    min-height: 44px;
    margin: 12px 0 20px;
    border: 0;
    background: none;
    color: var(--accent-text);
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }
  .quote-answers {
    position: sticky;
    bottom: 0;
    display: flex;
    flex-wrap: wrap;
    gap: 10px;
    margin: auto -16px 0;
    padding: 12px 16px calc(16px + env(safe-area-inset-bottom));
    border-top: 1px solid var(--muted);
    background: var(--background);
  }
  .quote-answers p {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    width: 100%;
    padding: 0 4px;
    font-size: 1.0625rem;
    font-weight: 700;
  }
  .quote-answers .secondary:not(.button) {
    font-weight: 500;
  }
  .quote-answers .button {
    flex-grow: 1;
    padding-inline: clamp(12px, 20vw - 52px, 24px);
  }
  .quote-answers .button:last-child {
    flex-grow: 99;
  }

  .quote-dialog {
    width: min(25rem, 100% - 32px);
    margin: auto;
    padding: 24px 20px 20px;
    border: 0;
    border-radius: 28px;
    background: var(--surface);
    color: inherit;
  }
  .quote-dialog::backdrop {
    background: rgb(0 0 0 / 55%);
  }
}

/* Large text on a phone. */
@media screen and (max-width: 17em) {
  .quote-page .quote-header:has(.quote-logo) {
    flex-wrap: wrap;
    justify-content: space-between;
  }
  .quote-page .quote-logo + .quote-atelier {
    flex-basis: 100%;
    order: 1;
  }
  .quote-answers {
    position: static;
  }
}
