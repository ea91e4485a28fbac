/** A media element cannot send the authorization header, so the whole file is fetched first. */
export async function fetchObjectUrl({ uri, headers }, signal) {
  const response = await fetch(uri, { headers, signal });
  if (!response.ok) throw new Error(`GET ${uri} failed: status=${response.status}`);
  return URL.createObjectURL(await response.blob());
}
