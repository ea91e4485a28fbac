/* The quote on paper. `5-quote-page.css` rearranges it for a phone's screen. */

@page {
  margin: 16mm 14mm 18mm;

  @bottom-center {
    content: counter(page) ' / ' counter(pages);
    color: #695b60;
    font:
      8pt Inter,
      sans-serif;
  }
}

.quote {
  background: var(--surface);
  font-size: 10.5pt;
  font-weight: 500;
  text-rendering: geometricPrecision;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

.quote main {
  padding: 0 14px;
}
.quote dt,
.quote th {
  color: var(--secondary);
  font-weight: 500;
}
.quote-name {
  font-size: 1.2em;
  font-weight: 600;
  letter-spacing: -0.3px;
}

.quote-header {
  display: flex;
  align-items: center;
  gap: 16px;
  padding-bottom: 24px;
  border-bottom: 2px dashed var(--accent);
}
.quote-logo {
  flex: none;
  max-width: 192px;
  max-height: 64px;
}
.quote-atelier {
  flex: 1;
}
.quote-number {
  font-size: 2.3em;
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -1px;
  text-align: right;
  white-space: nowrap;
}
.quote-number .overline {
  display: block;
}

.quote-facts {
  display: flex;
  justify-content: flex-end;
  gap: 32px;
  margin: 24px 0 16px;
}
.quote-facts > div {
  flex: none;
}
.quote-facts > .quote-client {
  flex: 1;
}

.quote-lines {
  width: 100%;
  border-collapse: collapse;
}
.quote-lines tr {
  break-inside: avoid;
}
.quote-lines th,
.quote-lines td {
  padding: 11px 0 11px 28px;
  border-bottom: 1px solid var(--muted);
  text-align: right;
  vertical-align: top;
  white-space: nowrap;
}
.quote-lines tr > :first-child {
  width: 100%;
  padding-left: 0;
  text-align: left;
  white-space: normal;
}
.quote-description,
.quote-details {
  display: block;
  overflow: hidden;
  white-space: pre-wrap;
}
.quote-description {
  font-weight: 600;
}
.quote-details {
  color: var(--secondary);
  font-size: 0.9em;
  font-weight: 400;
}
.quote-thumbnail {
  float: left;
  flex: none;
  width: 72px;
  height: 72px;
  margin-right: 14px;
  border-radius: 12px;
  object-fit: cover;
}
.quote-amount,
.quote-lines td + td,
.quote-totals dd {
  font-variant-numeric: tabular-nums;
}

.quote-totals {
  width: 46%;
  min-width: 280px;
  margin: 14px 0 16px auto;
  break-inside: avoid;
}
.quote-totals > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 5px 0;
}
.quote-totals dd {
  font-weight: 600;
  white-space: nowrap;
}
.quote-totals > .quote-total {
  margin: 8px -14px;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--accent-soft);
}
.quote .quote-total dt {
  color: var(--foreground);
  font-size: 1.15em;
  font-weight: 600;
}
.quote-total dd {
  font-size: 1.7em;
  font-weight: 700;
  letter-spacing: -0.6px;
}

.quote-note {
  margin-top: 22px;
}
.quote-note h2 {
  margin-bottom: 4px;
  break-after: avoid;
}
.quote-note p {
  white-space: pre-wrap;
}

.quote-option {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 9px 0;
  border-bottom: 1px solid var(--muted);
  break-inside: avoid;
}
.quote-option input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--foreground);
}
.quote-option .quote-thumbnail {
  width: 44px;
  height: 44px;
  margin: 0;
}
.quote-option-text {
  flex: 1;
  min-width: 0;
}

.quote-references {
  break-inside: avoid;
}
.quote-references div {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding-top: 4px;
}
.quote-references img {
  max-width: 100%;
  height: 150px;
  border-radius: 12px;
  object-fit: contain;
}

@media print {
  .quote .screen-only {
    display: none;
  }
}
