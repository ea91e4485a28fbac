const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

function createRandomDigit() {
  return (crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16);
}

/** A browser has no `crypto.randomUUID` on plain HTTP, as at the preview's network address. */
export function provideRandomUuid() {
  crypto.randomUUID ??= () => UUID_TEMPLATE.replace(/x/g, createRandomDigit);
}
