/**
 * Returns a version 4 UUID. `crypto.randomUUID` exists only in a secure context, which excludes
 * a phone's browser that loads the app over HTTP from the local network.
 */
export function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (placeholder) => {
    const [randomByte = 0] = crypto.getRandomValues(new Uint8Array(1));
    // `y` is the variant digit: 8, 9, a or b.
    const digit = placeholder === 'x' ? randomByte % 16 : 8 + (randomByte % 4);
    return digit.toString(16);
  });
}
