// The server refuses an oversized request unread, which would lose the text typed in the form.
for (const input of document.querySelectorAll('input[data-max-megabytes]')) {
  input.addEventListener('change', () => {
    const { maxMegabytes } = input.dataset;
    const totalSize = [...input.files].reduce((total, file) => total + file.size, 0);
    const isTooLarge = totalSize > maxMegabytes * 1024 * 1024;
    input.setCustomValidity(isTooLarge ? `That is larger than the ${maxMegabytes} MB limit.` : '');
    input.reportValidity();
  });
}
