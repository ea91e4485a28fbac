@media screen {
  .order-steps {
    position: relative;
    display: flex;
    padding: 16px 4px;
    border-radius: 24px;
    background: var(--surface);
    list-style: none;
  }
  .order-steps::before {
    content: '';
    position: absolute;
    top: 33px;
    right: 14%;
    left: 14%;
    border-top: 1.5px dashed var(--border);
    opacity: 0.5;
  }
  .order-steps li {
    position: relative;
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    gap: 6px;
    color: var(--secondary);
    font-size: clamp(12px, 4vw, 0.75rem);
    text-align: center;
  }
  .order-steps .icon-circle {
    width: 36px;
    height: 36px;
    color: var(--foreground);
  }
  .order-steps .icon {
    width: 17px;
    height: 17px;
  }
  .order-steps .is-done .icon-circle {
    background: var(--foreground);
    color: var(--background);
  }
  .order-steps [aria-current] {
    color: var(--foreground);
    font-weight: 700;
  }
  .order-steps [aria-current] .icon-circle {
    background: var(--accent);
    color: var(--on-accent);
  }

  .order-due {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: center;
    gap: 12px;
    margin-top: 10px;
    padding: 16px;
    border-radius: 24px;
    background: var(--inverse);
    color: var(--on-inverse-secondary);
  }
  .order-due > div {
    flex: 1;
  }
  .order-due .overline {
    color: var(--accent);
  }
  .order-due-amount {
    color: var(--on-inverse);
    font-size: clamp(27px, 9.5vw, 1.6875rem);
    font-weight: 700;
    letter-spacing: -0.9px;
    white-space: nowrap;
  }
  .order-due .button,
  .order-payment .button {
    min-height: 44px;
    padding: 4px 18px;
    font-size: 0.9375rem;
  }
  .order-due .button {
    margin-top: 12px;
  }
  .order-due :focus-visible {
    outline-color: var(--on-inverse);
  }
  .order-due .order-qr {
    border-radius: 12px;
  }

  .order-heading {
    margin: 22px 4px 8px;
  }
  .quote-page .order-rows,
  .quote-page .order-payment {
    padding: 0 16px;
    border-radius: 24px;
    background: var(--surface);
  }
  .quote-page .order-rows li {
    flex-wrap: wrap;
    row-gap: 0;
    padding: 12px 0;
  }
  .quote-page .order-rows li:last-child {
    border: 0;
  }
  .quote-page .order-rows li > div {
    flex-basis: 6.5rem;
    flex-direction: column;
    gap: 0;
  }
  .order-row-figure,
  .order-dates a {
    margin-left: auto;
  }
  .quote-page :is(.order-row-title, .order-row-figure) {
    font-size: 1rem;
    letter-spacing: -0.3px;
  }
  .order-dates a {
    padding: 12px 0;
    text-decoration: none;
  }
  .order-day {
    display: grid;
    flex: none;
    place-content: center;
    min-width: 48px;
    min-height: 48px;
    padding: 4px 8px;
    border-radius: 14px;
    background: var(--muted);
    font-size: 0.6875rem;
    font-weight: 700;
    line-height: 1.15;
    text-align: center;
    text-transform: uppercase;
  }
  .order-day b {
    font-size: 1.25rem;
  }
  .order-dates li:first-child .order-day {
    background: var(--accent-soft);
    color: var(--accent-text);
  }

  .quote-page .order-payment {
    padding-block: 16px;
  }
  .quote-page .quote-note .order-payment p {
    padding: 0;
    border-radius: 0;
  }
  .order-payment a {
    padding: 8px 0;
  }
  .quote-page .order-disclaimer {
    margin-bottom: 32px;
    text-align: center;
  }
}
