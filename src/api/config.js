export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');

/** True when `url` has the API's origin. The separator keeps `host.evil` and `host@evil` out. */
export function isOwnUrl(url) {
  return url === API_URL || url.startsWith(`${API_URL}/`);
}
