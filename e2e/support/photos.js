const { getButton, pickFile } = require('./actions');
const { API_URL } = require('./servers');

/** A 4000 x 3000 JPEG of about 5 MB: shapes under sensor-like noise, drawn in `page`. */
async function buildCameraPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const context = canvas.getContext('2d', { willReadFrequently: true });
    for (let index = 0; index < 12_000; index += 1) {
      context.fillStyle = `hsl(${index * 37} 45% ${25 + (index % 50)}%)`;
      context.fillRect((index * 613) % 4000, (index * 389) % 2999, 20 + (index % 170), 70);
    }
    const image = context.getImageData(0, 0, 4000, 3000);
    for (let index = 0; index < image.data.length; index += 4) {
      const noise = Math.random() * 24 - 12;
      for (let channel = 0; channel < 3; channel += 1) image.data[index + channel] += noise;
      image.data[index + 3] = 255;
    }
    context.putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.92);
  });
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: 'IMG_0412.jpg', mimeType: 'image/jpeg', buffer };
}

/** Send `photo` in the open chat through the attachment action `source`. Resolves to its upload. */
async function sendPhoto(page, photo, source) {
  await getButton(page, 'Attach').click();
  await pickFile(page, getButton(page, source), photo);
  const response = page.waitForResponse(`${API_URL}/uploads`, { timeout: 60_000 });
  await getButton(page, 'Send').click({ timeout: 60_000 });
  return (await response).json();
}

module.exports = { buildCameraPhoto, sendPhoto };
