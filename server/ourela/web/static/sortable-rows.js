// Moves a `[data-sortable]` row past its neighbor. The form posts its fields in document order.
import { setDirty } from './unsaved-changes.js';

document.addEventListener('click', ({ target }) => {
  const button = target.closest('[data-move]');
  if (!button) return;
  const row = button.closest('[data-sortable]');
  const isUp = button.dataset.move === 'up';
  const neighbor = isUp ? row.previousElementSibling : row.nextElementSibling;
  if (!neighbor) return;
  const previousTop = row.getBoundingClientRect().top;
  // Moving the neighbor instead of `row` keeps the focus on `button`.
  if (isUp) row.after(neighbor);
  else row.before(neighbor);
  // Keeps `button` under the finger, so that a second tap moves the same row.
  window.scrollBy(0, row.getBoundingClientRect().top - previousTop);
  setDirty(true);
});
