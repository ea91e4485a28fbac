[data-sortable] {
  flex-wrap: wrap;
  row-gap: 0;
}
[data-sortable] > .row-text {
  flex: 1 1 11.25rem;
}
.row-controls {
  display: flex;
  align-items: center;
  margin-left: auto;
}
.row-controls .checkbox {
  gap: 6px;
  margin-right: 8px;
  color: var(--secondary);
  font-size: 0.8125rem;
}
.move-button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  color: inherit;
  cursor: pointer;
}
.move-button:active {
  background: var(--muted);
}
[data-sortable]:first-child [data-move='up'],
[data-sortable]:last-child [data-move='down'] {
  opacity: 0.3;
}
.file-row > a {
  color: inherit;
  text-decoration: none;
}
.file-row:has(:checked) > a {
  text-decoration: line-through;
}
