.showcase {
  min-height: 100dvh;
}
.showcase-wide {
  max-width: 55rem;
}
.showcase-header {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.showcase-cover {
  width: calc(100% + 32px);
  margin: -24px -16px 0;
  aspect-ratio: 100 / 53;
  background: var(--muted);
  object-fit: cover;
}
.showcase-cover + .showcase-logo {
  width: 80px;
  height: 80px;
  margin: -48px 0 0;
  border: 4px solid var(--background);
}
.showcase-logo {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin: 0 4px 4px;
  border-radius: 50%;
  background: var(--accent-soft);
  color: var(--accent-text);
  font-size: 22px;
  font-weight: 700;
  object-fit: cover;
}
.showcase-facts {
  display: flex;
  gap: 6px;
}
.showcase-facts .icon {
  width: 15px;
  height: 1.4em;
}
.showcase-bar strong {
  flex: 1;
  font-size: 1rem;
  letter-spacing: -0.3px;
}
.showcase-bar button {
  border: 0;
  cursor: pointer;
}
.preview-notice {
  border-radius: 0;
  text-align: center;
}
.showcase-text {
  max-width: 60ch;
  white-space: pre-line;
}
.showcase-footer {
  margin-top: auto;
  padding: 16px 4px 0;
  border-top: 1.5px dashed var(--muted);
  text-align: center;
}

.showcase-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.showcase-actions .button {
  flex-grow: 1;
  padding-inline: 14px;
}
.showcase-actions .button:not(.secondary) {
  flex-grow: 3;
}

.showcase-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(max(8rem, 40%), 100%), 1fr));
  gap: 10px;
}
.showcase-product {
  display: flex;
  flex-direction: column;
  height: 100%;
  padding-bottom: 14px;
  overflow: hidden;
  border-radius: 24px;
  background: var(--surface);
  color: inherit;
  text-decoration: none;
}
.showcase-product:active {
  opacity: 0.7;
}
.showcase-product > :not(.showcase-photo) {
  padding: 0 14px;
}
.showcase-product strong {
  font-size: 1rem;
  letter-spacing: -0.3px;
}
.showcase-photo {
  display: grid;
  place-items: center;
  width: 100%;
  margin-bottom: 10px;
  aspect-ratio: 8 / 7;
  background: var(--muted);
  color: var(--secondary);
  object-fit: cover;
}

@media (min-width: 40em) {
  .showcase {
    padding-top: 40px;
  }
  .showcase-cover {
    width: 100%;
    margin: 0;
    aspect-ratio: 5 / 2;
    border-radius: 24px;
  }
  .showcase-cover + .showcase-logo {
    margin-left: 20px;
  }
  .showcase-wide .showcase-actions {
    max-width: 23.75rem;
    margin-bottom: 12px;
  }
  .showcase-grid {
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 16px;
  }
}

.product-choice > .row-text {
  flex-direction: row;
}
.product-choice:not(:has([name='product_ids']:checked)) .row-controls {
  display: none;
}
.editor-cover {
  width: 100%;
  aspect-ratio: 100 / 53;
  border-radius: 16px;
  object-fit: cover;
}
.fixed-actions {
  position: sticky;
  bottom: 0;
  margin: 0 -16px calc(-32px - env(safe-area-inset-bottom));
  padding: 12px 16px calc(16px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--muted);
  background: var(--background);
}
.fixed-actions .notice {
  width: 100%;
}
html:has(.fixed-actions) {
  scroll-padding-bottom: 7.5rem;
}

.contact-button {
  height: auto;
  padding-block: 8px;
  justify-content: flex-start;
  text-align: start;
}

.contact-button .small {
  display: block;
  overflow-wrap: anywhere;
  white-space: normal;
}
