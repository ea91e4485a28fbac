.office {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  gap: 24px;
  max-width: 1180px;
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
  min-width: 22px;
  margin-left: auto;
  padding: 2px 6px;
  border-radius: 11px;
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
  align-items: center;
  gap: 14px;
  margin-bottom: 4px;
  padding: 0 4px;
}
.office-header > div {
  flex: 1;
}
.office-form {
  max-width: 640px;
}
.office-sign-in {
  max-width: 420px;
  padding-top: 14vh;
}

/* In a lower window, the menu has to scroll with the page. */
@media (min-width: 761px) and (min-height: 700px) {
  .office-sidebar {
    position: sticky;
    top: 24px;
    align-self: start;
  }
}

@media (max-width: 760px) {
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
  .office-header {
    flex-wrap: wrap;
  }
  .office-header > div {
    flex-basis: 150px;
  }
  .office-sidebar nav .icon {
    display: none;
  }
  .office .row-cell {
    width: auto;
  }
}
