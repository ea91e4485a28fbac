import { i18n } from '../i18n/i18n';
import { formatDuration } from '../lib/dates';
import { formatNumber } from '../lib/money';

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

/** An upload is a photo if it has dimensions; a picked file, if its MIME type is an image's. */
export function isPhoto({ url, width, mime }) {
  return url ? Boolean(width) : /^image\/(jpeg|png|webp)$/.test(mime);
}

export function isVideo({ mime }) {
  return mime.startsWith('video/');
}

export function isVoice({ waveform }) {
  return Boolean(waveform);
}

export function getAttachmentName(attachment) {
  return isVoice(attachment) ? i18n.t('voice.title') : attachment.name;
}

/** Format the duration or extension, and the size, such as `PDF · 1.2 MB`. */
export function describeFile({ name, size, durationSeconds }) {
  const detail = durationSeconds
    ? formatDuration(durationSeconds)
    : /\.(\w{1,5})$/.exec(name)?.[1].toUpperCase();
  const sizeText =
    size < MEGABYTE
      ? `${Math.ceil(size / KILOBYTE)} KB`
      : `${formatNumber((size / MEGABYTE).toFixed(1))} MB`;
  return detail ? `${detail} · ${sizeText}` : sizeText;
}
