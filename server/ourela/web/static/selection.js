// Keeps a list's row checkboxes, its two select-all checkboxes and its count consistent.
const form = document.querySelector('[data-selection]');
const rowInputs = [...form.querySelectorAll('[name=id]')];
const pageInput = form.querySelector('[data-select-page]');
const filterInput = form.querySelector('[name=all]');
const countLabel = form.querySelector('[data-label]');

function showSelection() {
  const checkedCount = rowInputs.filter((input) => input.checked).length;
  pageInput.checked = checkedCount === rowInputs.length;
  if (!pageInput.checked) filterInput.checked = false;
  const count = filterInput.checked ? filterInput.dataset.count : checkedCount;
  countLabel.textContent = countLabel.dataset.label.replace('%count%', count);
}

form.addEventListener('change', ({ target }) => {
  if (!rowInputs.includes(target)) for (const input of rowInputs) input.checked = target.checked;
  showSelection();
});
window.addEventListener('pageshow', showSelection);
