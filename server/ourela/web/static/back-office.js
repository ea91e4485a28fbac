import './app-bridge.js';

// On a phone the sections are one scrolling row, which must start at the current section.
document
  .querySelector('.office-sidebar [aria-current]')
  ?.scrollIntoView({ block: 'nearest', inline: 'center' });

document.addEventListener('click', async ({ target }) => {
  const button = target.closest('[data-copy]');
  if (!button) return;
  const field = document.getElementById(button.dataset.copy);
  // Without TLS there is no clipboard API, and the selection is left to copy by hand.
  field.select();
  if (!navigator.clipboard) return;
  await navigator.clipboard.writeText(field.value);
  button.textContent = button.dataset.copiedLabel;
});

const RELOAD_DELAY_MS = 2000;

if (document.querySelector('[data-reload]')) setTimeout(() => location.reload(), RELOAD_DELAY_MS);
