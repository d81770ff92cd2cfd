import { findEmailAddresses } from './personal-info/email-addresses';
import { findMessagingIds } from './personal-info/messaging-ids';
import {
  foldCaseAndKana,
  mapToSourceSpans,
  normalizeForScanning,
} from './personal-info/normalization';
import { findPhoneNumbers } from './personal-info/phone-numbers';
import type { Span } from './personal-info/spans';
import { findUrls } from './personal-info/urls';

export interface PersonalInfoMatch {
  kind: 'phone' | 'email' | 'url' | 'messagingId';
  /** The matched substring, exactly as typed. */
  text: string;
}

interface Detector {
  kind: PersonalInfoMatch['kind'];
  findSpans: (foldedText: string, normalizedText: string) => Span[];
}

interface Detection extends Span {
  kind: PersonalInfoMatch['kind'];
}

const RIGHT_TO_LEFT_OVERRIDE = '\u202E';

// In order of precedence: an e-mail address also contains a domain and an @name.
const DETECTORS: Detector[] = [
  { kind: 'email', findSpans: findEmailAddresses },
  { kind: 'url', findSpans: findUrls },
  { kind: 'phone', findSpans: findPhoneNumbers },
  { kind: 'messagingId', findSpans: findMessagingIds },
];

/** Returns non-overlapping detections, sorted by start index. */
function runDetectors(normalizedText: string): Detection[] {
  const foldedText = foldCaseAndKana(normalizedText);
  const detections: Detection[] = [];
  const coverage = new Uint8Array(foldedText.length);
  for (const { kind, findSpans } of DETECTORS) {
    for (const { start, end } of findSpans(foldedText, normalizedText)) {
      if (coverage.subarray(start, end).includes(1)) continue;
      coverage.fill(1, start, end);
      detections.push({ kind, start, end });
    }
  }
  return detections.sort((first, second) => first.start - second.start);
}

function findMatches(text: string): PersonalInfoMatch[] {
  const detections = runDetectors(normalizeForScanning(text));
  if (detections.length === 0) return [];
  return mapToSourceSpans(text, detections).map(({ kind, start, end }) => ({
    kind,
    text: text.slice(start, end),
  }));
}

function reverseText(text: string): string {
  return Array.from(text).reverse().join('');
}

/** Returns the contact details in `text`, in order of appearance. Runs in linear time. */
export function findPersonalInfo(text: string): PersonalInfoMatch[] {
  const matches = findMatches(text);
  if (matches.length > 0 || !text.includes(RIGHT_TO_LEFT_OVERRIDE)) return matches;
  // The override displays the text after it in reverse.
  return findMatches(reverseText(text))
    .map((match) => ({ ...match, text: reverseText(match.text) }))
    .reverse();
}
