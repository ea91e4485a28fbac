// Checks chosen files before an upload, which can take minutes.
const MEBIBYTE = 1024 * 1024;

/** Clear `input` and show an error if its files exceed `data-max-megabytes`. */
function enforceSizeLimit(input) {
  const { maxMegabytes } = input.dataset;
  const totalSize = [...input.files].reduce((total, file) => total + file.size, 0);
  const isTooLarge = totalSize > maxMegabytes * MEBIBYTE;
  const helpElement = document.getElementById(input.getAttribute('aria-describedby'));
  helpElement.querySelector('.field-error')?.remove();
  input.setAttribute('aria-invalid', isTooLarge);
  if (!isTooLarge) return;
  input.value = '';
  const error = document.createElement('p');
  error.className = 'field-error';
  error.setAttribute('role', 'alert');
  const { sizeMessage } = input.form.querySelector('[data-failure]').dataset;
  error.textContent = sizeMessage.replace('%limit%', maxMegabytes);
  helpElement.prepend(error);
}

/** Fill in the video's length. If the browser cannot read it, the author has to. */
function fillVideoMinutes(videoFile, minutesInput) {
  minutesInput.required = videoFile !== undefined;
  if (!videoFile) return;
  const video = document.createElement('video');
  video.preload = 'metadata';
  video.onloadedmetadata = () => {
    minutesInput.value = Math.max(1, Math.round(video.duration / 60));
  };
  video.src = URL.createObjectURL(videoFile);
}

document.addEventListener('change', ({ target: input }) => {
  const { maxMegabytes, minutesField } = input.dataset;
  if (maxMegabytes) enforceSizeLimit(input);
  if (minutesField) fillVideoMinutes(input.files[0], input.form.elements[minutesField]);
});
