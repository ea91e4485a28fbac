document.querySelector('[data-print]').addEventListener('click', () => window.print());

for (const button of document.querySelectorAll('[data-dialog]')) {
  button.addEventListener('click', (event) => {
    event.preventDefault();
    document.getElementById(button.dataset.dialog).showModal();
  });
}

const options = document.querySelectorAll('[name="selectedItemIds"]');
let pendingRequest;

function setPending(isPending) {
  document.querySelector('[data-dialog="accept"]').disabled = isPending;
  document.getElementById('totals').ariaBusy = isPending;
}

/** The server calculates the totals. `defaultChecked` holds the selection that they stand for. */
async function refreshTotals() {
  pendingRequest?.abort();
  pendingRequest = new AbortController();
  const { signal } = pendingRequest;
  const form = document.getElementById('answer');
  const errorNotice = document.getElementById('selection-error');
  errorNotice.hidden = true;
  setPending(true);
  try {
    const query = new URLSearchParams(new FormData(form));
    const response = await fetch(`${form.action}?${query}`, { signal });
    if (response.status >= 500) throw new Error(`Totals failed with status=${response.status}`);
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    // The quote was answered or withdrawn meanwhile.
    if (!page.getElementById('answer')) return window.location.reload();
    for (const element of document.querySelectorAll('[data-follows-selection]')) {
      element.replaceChildren(...page.getElementById(element.id).childNodes);
    }
    for (const option of options) option.defaultChecked = option.checked;
  } catch {
    if (signal.aborted) return;
    form.reset();
    errorNotice.hidden = false;
  }
  setPending(false);
}

for (const option of options) option.addEventListener('change', refreshTotals);
