export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');

/** True when `url` has the API's origin. The separator excludes `host.evil` and `host@evil`. */
export function isOwnUrl(url) {
  return url === API_URL || url.startsWith(`${API_URL}/`);
}
