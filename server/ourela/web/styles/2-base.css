* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

/* iOS follows the phone's text size only through this font. Android always does. */
@supports (-webkit-touch-callout: none) {
  @media screen {
    html {
      font: -apple-system-body;
    }
  }
}

/* A document has the same size on paper for every reader. */
@media print {
  html {
    font-size: 16px;
  }
}

body {
  background: var(--background);
  color: var(--foreground);
  font:
    400 0.9375rem / 1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

a {
  color: var(--accent-text);
  font-weight: 600;
}
strong {
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--foreground);
  outline-offset: 2px;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 35rem;
  margin: 0 auto;
  padding: 24px 16px calc(32px + env(safe-area-inset-bottom));
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
.centered {
  align-content: center;
  display: grid;
  place-items: center;
  min-height: 75vh;
}
.inset {
  padding: 0 4px;
}
.plain-list {
  padding: 0;
  list-style: none;
}
.media-row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.link-row {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 12px;
}
.link-row a {
  padding: 12px;
  text-decoration: none;
}

/* The viewport limits how far large type grows with the text size, so that a long word fits. */
.display {
  padding: 0 4px;
  font-size: clamp(32px, 10vw, 2rem);
  font-weight: 700;
  line-height: 1.16;
  letter-spacing: -1.2px;
}
.display-light {
  display: block;
  font-weight: 300;
}
.display-stop {
  color: var(--accent);
  font-weight: 700;
}
.title {
  font-size: clamp(27px, 9.5vw, 1.6875rem);
  font-weight: 700;
  line-height: 1.19;
  letter-spacing: -0.9px;
}
.heading {
  font-size: clamp(20px, 9vw, 1.25rem);
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.6px;
}
.small {
  font-size: 0.8125rem;
  font-weight: 500;
}
.secondary {
  color: var(--secondary);
}

.overline {
  color: var(--accent-text);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

.prose {
  font-size: 1rem;
  line-height: 1.6;
}
.prose > * + *,
.prose li + li {
  margin-top: 0.75em;
}
.prose :is(h1, h2, h3) {
  font-size: clamp(20px, 9vw, 1.25rem);
  line-height: 1.25;
  letter-spacing: -0.6px;
}
.prose > * + :is(h1, h2, h3) {
  margin-top: 1.25em;
}
.prose :is(ol, ul) {
  padding-left: 1.4em;
}
.prose ::marker {
  color: var(--accent-text);
  font-weight: 700;
}
.prose img {
  max-width: 100%;
  border-radius: 16px;
}
.prose blockquote {
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--accent-soft);
}
.prose hr {
  border: 0;
  border-top: 1.5px dashed var(--border);
}
.prose :is(pre, figure) {
  overflow-x: auto;
}
.prose table {
  width: 100%;
  border-collapse: collapse;
  overflow-wrap: break-word;
  font-variant-numeric: tabular-nums;
}
.prose :is(th, td) {
  padding: 8px 4px;
  border-bottom: 1px solid var(--muted);
  text-align: left;
}
