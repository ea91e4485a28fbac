const LABEL_RESET_DELAY_MS = 2500;

for (const button of document.querySelectorAll('[data-copy]')) {
  const label = button.querySelector('span');
  const initialText = label.textContent;
  button.addEventListener('click', async () => {
    try {
      await navigator.clipboard.writeText(button.dataset.copy);
      label.textContent = button.dataset.doneLabel;
    } catch {
      // A messenger's built-in browser can deny the clipboard.
      label.textContent = button.dataset.failedLabel;
      document.getElementById('how-to-pay').scrollIntoView();
    }
    setTimeout(() => (label.textContent = initialText), LABEL_RESET_DELAY_MS);
  });
}
