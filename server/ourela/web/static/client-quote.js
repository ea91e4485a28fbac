document.querySelector('[data-print]').addEventListener('click', () => window.print());

for (const button of document.querySelectorAll('[data-dialog]')) {
  button.addEventListener('click', (event) => {
    event.preventDefault();
    document.getElementById(button.dataset.dialog).showModal();
  });
}
