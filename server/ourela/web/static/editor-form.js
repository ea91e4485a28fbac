// Posts a `form[data-editor]` without leaving the page, so that a failure loses none of its input.
import './file-inputs.js';
import './sortable-rows.js';
import { setDirty } from './unsaved-changes.js';

const TIMEOUT_MS = 20_000;

function listChosenFileInputs(form) {
  return [...form.querySelectorAll('[type=file]')].filter((input) => input.files.length > 0);
}

/** Resolves to the request, also after a failure. `fetch` cannot report an upload's progress. */
function sendForm(form, submitter) {
  const body = new FormData(form);
  if (submitter?.name) body.append(submitter.name, submitter.value);
  const request = new XMLHttpRequest();
  request.open('POST', form.action);
  // A route still renders its page. Any other refusal comes as `{code, message}`.
  request.setRequestHeader('Accept', 'application/json');
  if (listChosenFileInputs(form).length > 0) {
    const progressBar = form.querySelector('progress');
    request.upload.onprogress = ({ loaded, total }) => {
      Object.assign(progressBar, { hidden: false, value: loaded / total });
    };
  } else {
    request.timeout = TIMEOUT_MS;
  }
  return new Promise((resolve) => {
    request.onloadend = () => resolve(request);
    request.send(body);
  });
}

function setBusy(form, submitter, isBusy) {
  for (const control of form.elements) control.disabled = isBusy;
  submitter?.setAttribute('aria-busy', isBusy);
  form.querySelector('progress').hidden = true;
}

function showPage(page) {
  document.title = page.title;
  document.querySelector('main').replaceWith(page.querySelector('main'));
  window.scrollTo(0, 0);
}

/** Show the form with its errors, and with the chosen files that the server did not refuse. */
function showRefusedForm(page, previousForm) {
  showPage(page);
  for (const { id, files } of listChosenFileInputs(previousForm)) {
    const input = document.getElementById(id);
    if (input.getAttribute('aria-invalid') !== 'true') input.files = files;
  }
  document.querySelector('[aria-invalid=true]')?.focus({ preventScroll: true });
  document.querySelector('.field-error')?.scrollIntoView({ block: 'center' });
}

function getFailureMessage(request, { networkMessage, serverMessage }) {
  if (request.status === 0) return networkMessage;
  const isJson = request.getResponseHeader('Content-Type') === 'application/json';
  return isJson ? JSON.parse(request.responseText).message : serverMessage;
}

async function submitForm(form, submitter) {
  const failureNotice = form.querySelector('[data-failure]');
  const pendingRequest = sendForm(form, submitter);
  failureNotice.hidden = true;
  setBusy(form, submitter, true);
  const request = await pendingRequest;

  const isRedirected = request.status !== 0 && request.responseURL !== form.action;
  const page = new DOMParser().parseFromString(request.responseText, 'text/html');
  if (isRedirected) {
    setDirty(false);
    window.location.replace(request.responseURL);
  } else if (request.status === 200) {
    setDirty(false);
    showPage(page);
  } else if (page.querySelector('form[data-editor]')) {
    showRefusedForm(page, form);
  } else {
    setBusy(form, submitter, false);
    failureNotice.textContent = getFailureMessage(request, failureNotice.dataset);
    failureNotice.hidden = false;
    failureNotice.scrollIntoView({ block: 'center' });
  }
}

document.addEventListener('submit', (event) => {
  if (!event.target.matches('[data-editor]')) return;
  event.preventDefault();
  submitForm(event.target, event.submitter);
});
