import { normalizeText, trimText } from './text';

const MAX_URL_LENGTH = 2000;
// No `@` before the path, because `https://known.example@other.example` disguises its host.
const HTTP_URL_PATTERN = /^https?:\/\/[^\s/?#@\\]+([/?#]\S*)?$/i;

/** Returns `text` as a serialised http or https URL, or undefined if it is none or is too long. */
export function parseHttpUrl(text: string): string | undefined {
  if (text.length > MAX_URL_LENGTH) return undefined;
  // Normalising is the second choice, because a path may hold full-width characters on purpose.
  const url = [trimText(text), trimText(normalizeText(text))].find((candidate) =>
    HTTP_URL_PATTERN.test(candidate),
  );
  if (url === undefined) return undefined;
  try {
    const { href } = new URL(url);
    return href.length <= MAX_URL_LENGTH ? href : undefined;
  } catch {
    return undefined;
  }
}
