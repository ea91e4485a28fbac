.office {
  display: grid;
  grid-template-columns: minmax(232px, max-content) minmax(0, 1fr);
  gap: 24px;
  max-width: 73.75rem;
  margin: 0 auto;
  padding: 24px 24px 48px 16px;
}
.office-sidebar {
  display: flex;
  flex-direction: column;
  gap: 20px;
}
.office-sidebar .brand {
  padding: 6px 10px;
}
.office-sidebar nav {
  display: flex;
  flex-direction: column;
}

.office-sidebar nav :is(a, button) {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding: 0 14px;
  border: 0;
  border-radius: 22px;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.office-sidebar nav :is(a, button):hover {
  background: var(--muted);
}
.office-sidebar nav a[aria-current] {
  background: var(--accent);
  color: var(--on-accent);
}
.office-sidebar .count {
  min-width: 1.375rem;
  margin-left: auto;
  padding: 2px 6px;
  border-radius: 1rem;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.75rem;
  text-align: center;
}
.office-sidebar [aria-current] .count {
  background: var(--on-accent);
  color: var(--accent);
}

.office-main {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.office-main > h2 {
  margin-top: 12px;
}
.office-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 14px;
  margin-bottom: 4px;
  padding: 0 4px;
}
.office-header > div {
  flex: 1 1 9.375rem;
}
.office-form {
  max-width: 40rem;
}
.office-sign-in {
  max-width: 26.25rem;
  padding-top: 14vh;
}

/* In a lower window, the menu has to scroll with the page. */
@media (min-width: 47.51em) and (min-height: 43.75em) {
  .office-sidebar {
    position: sticky;
    top: 24px;
    align-self: start;
  }
}

@media (max-width: 47.5em) {
  .office {
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
    padding: 12px 16px 48px;
  }
  .office-sidebar .brand,
  .office .wide-only,
  .office .row-heading {
    display: none;
  }
  .office-sidebar nav,
  .office .chips {
    flex-flow: row nowrap;
    gap: 6px;
    margin: -4px -16px;
    padding: 4px 16px;
    overflow-x: auto;
    white-space: nowrap;
    scrollbar-width: none;
  }
  .office-sidebar nav :is(a, button) {
    flex: none;
    gap: 6px;
    width: auto;
    padding: 0 16px;
    background: var(--surface);
  }
  .office-sidebar nav .icon {
    display: none;
  }
  .office .row-cell {
    width: auto;
  }
}
