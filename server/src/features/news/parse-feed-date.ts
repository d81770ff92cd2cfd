const JAPAN_OFFSET = '+0900';
const TIME_PATTERN = /\d:\d\d/;
/** Ends in an offset or in an abbreviation that `Date` knows, and possibly a comment. */
const TIME_ZONE_PATTERN = /(Z|UTC?|GMT|[ECMP][SD]T|[+-]\d\d?(:?\d\d)?)( *\(.*\))?$/i;
const ISO_SEPARATOR_PATTERN = /(?<=\d)T(?=\d)/;

/** Appends Japan's offset unless `text` names a zone. `Date` would assume the host's zone. */
function addTimeZone(text: string): string {
  if (!TIME_PATTERN.test(text)) return `${text} 00:00 ${JAPAN_OFFSET}`;
  if (TIME_ZONE_PATTERN.test(text)) return text;
  return `${text.replace(ISO_SEPARATOR_PATTERN, ' ')} ${JAPAN_OFFSET}`;
}

/** Returns `now` for a date that is missing, unparsable or in the future. */
export function parseFeedDate(text: string | undefined, now: Date): Date {
  if (text === undefined) return now;
  // `Date` knows only North American time zone abbreviations.
  const date = new Date(addTimeZone(text.replace(/\(?JST\)?\s*$/, '').trim()));
  return date < now ? date : now;
}
