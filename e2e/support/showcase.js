const { getButton, getField } = require('./actions');
const { API_URL } = require('./servers');

/** Publish `member`'s showcase through its editor's form, and return the public address. */
async function publishShowcase(playwright, member, fields = {}) {
  const defaults = { name: 'Ateliê Rosa', contact: 'rosa@atelie.example', is_published: 'true' };
  const multipart = new FormData();
  for (const [name, values] of Object.entries({ ...defaults, ...fields })) {
    for (const value of [values].flat()) multipart.append(name, value);
  }
  const client = await playwright.request.newContext({ baseURL: API_URL });
  await client.get((await member.api.post('/auth/web-session', {})).url);
  await client.post('/showcase/edit', {
    headers: { 'Sec-Fetch-Site': 'same-origin' },
    multipart,
  });
  await client.dispose();
  return (await member.api.get('/showcase')).url;
}

/** A JPEG with detail at every scale, which compresses as badly as a photograph of fabric. */
async function createPhotograph(page, width, height) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      for (let octave = 0; octave < 9; octave += 1) {
        const side = 4 * 2 ** octave;
        const layer = new OffscreenCanvas(side, side);
        const pixels = Uint8ClampedArray.from({ length: side * side * 4 }, (_, index) =>
          index % 4 === 3 ? 255 : Math.random() * 255,
        );
        layer.getContext('2d').putImageData(new ImageData(pixels, side), 0, 0);
        context.globalAlpha = 1 / Math.sqrt(1 + 2 * octave);
        context.drawImage(layer, 0, 0, size.width, size.height);
      }
      return canvas.toDataURL('image/jpeg', 0.92);
    },
    { width, height },
  );
  return new File([Buffer.from(dataUrl.split(',')[1], 'base64')], 'photo.jpg');
}

/** Open a public page, and resolve once the server has answered its beacon. */
async function visitPage(page, url) {
  await Promise.all([page.waitForResponse(/\/visits\//), page.goto(url)]);
}

async function fillQuoteRequest(
  page,
  { name = 'Beatriz Alves', message = 'A veil for June' } = {},
) {
  await getField(page, 'What would you like made?').fill(message);
  await getField(page, 'Your name').fill(name);
  await getField(page, 'Email or phone').fill('beatriz@alves.example');
}

/** Fill in and send the open request form. */
async function sendQuoteRequest(page, fields) {
  await fillQuoteRequest(page, fields);
  await getButton(page, 'Send request').click();
  await page.getByRole('heading', { name: 'Request sent' }).waitFor();
}

function getChart(page, name) {
  return page.getByRole('img', { name: new RegExp(`^${name}:`) });
}

module.exports = {
  createPhotograph,
  fillQuoteRequest,
  getChart,
  publishShowcase,
  sendQuoteRequest,
  visitPage,
};
