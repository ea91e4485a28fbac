// Moves a `[data-sortable]` row past its neighbor. The form posts its fields in document order.
import { setDirty } from './unsaved-changes.js';

/** A row whose buttons are hidden, such as an unchosen product, takes no part in the order. */
function listMovableRows(list) {
  return [...list.children].filter((row) => row.querySelector('[data-move]').offsetParent);
}

document.addEventListener('click', ({ target }) => {
  const button = target.closest('[data-move]');
  if (!button) return;
  const row = button.closest('[data-sortable]');
  const rows = listMovableRows(row.parentElement);
  const isUp = button.dataset.move === 'up';
  const neighbor = rows[rows.indexOf(row) + (isUp ? -1 : 1)];
  if (!neighbor) return;
  const previousTop = row.getBoundingClientRect().top;
  if (isUp) neighbor.before(row);
  else neighbor.after(row);
  // Keeps `button` under the finger, so that a second tap moves the same row.
  window.scrollBy(0, row.getBoundingClientRect().top - previousTop);
  button.focus({ preventScroll: true });
  setDirty(true);
});
