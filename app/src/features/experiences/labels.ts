import type { Locale } from '@atobanashi/contract/core/fields';
import {
  OUTCOMES,
  PARTNER_AGE_BANDS,
  PARTNER_GENDERS,
  TROUBLE_TAGS,
  type Outcome,
  type PartnerAgeBand,
  type PartnerGender,
  type TroubleTag,
} from '@atobanashi/contract/features/experiences';
import {
  localizeAppName,
  MATCHING_APP_NAMES,
  OTHER_APPS,
} from '@atobanashi/contract/features/matching-apps';
import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ChipOption } from '../../ui/Chip';

const GENDER_LABELS: Record<PartnerGender, MessageDescriptor> = {
  female: msg`Woman`,
  male: msg`Man`,
  other: msg`Other`,
  noAnswer: msg`No answer`,
};

export const OUTCOME_LABELS: Record<Outcome, MessageDescriptor> = {
  meetingAgain: msg`Meeting again`,
  couple: msg`Now a couple`,
  ended: msg`Ended`,
  undecided: msg`Undecided`,
};

export const TROUBLE_LABELS: Record<TroubleTag, MessageDescriptor> = {
  noShow: msg`No-show`,
  unlikePhotos: msg`Unlike the photos`,
  scam: msg`Solicitation or scam`,
  onlySex: msg`Only wanted sex`,
  attached: msg`Already attached`,
};

function formatAgeBand(i18n: I18n, ageBand: PartnerAgeBand): string {
  const [minAge, maxAge] = ageBand.split('-').map(Number);
  return i18n._(minAge && maxAge ? msg`${minAge}–${maxAge}` : msg`50+`);
}

export function formatAppName(i18n: I18n, appName: string): string {
  return appName === OTHER_APPS
    ? i18n._(msg`Other`)
    : localizeAppName(appName, i18n.locale as Locale);
}

export function formatPartner(
  i18n: I18n,
  partnerGender: PartnerGender,
  ageBand: PartnerAgeBand,
): string {
  const age = formatAgeBand(i18n, ageBand);
  const gender = i18n._(GENDER_LABELS[partnerGender]);
  return i18n._(
    partnerGender === 'noAnswer' ? msg`Partner: ${age}` : msg`Partner: ${gender}, ${age}`,
  );
}

export function getAppOptions(i18n: I18n): ChipOption<string>[] {
  return [...MATCHING_APP_NAMES, OTHER_APPS].map((value) => ({
    value,
    label: formatAppName(i18n, value),
  }));
}

export function getGenderOptions(i18n: I18n): ChipOption<PartnerGender>[] {
  return PARTNER_GENDERS.map((value) => ({ value, label: i18n._(GENDER_LABELS[value]) }));
}

export function getAgeBandOptions(i18n: I18n): ChipOption<PartnerAgeBand>[] {
  return PARTNER_AGE_BANDS.map((value) => ({ value, label: formatAgeBand(i18n, value) }));
}

export function getOutcomeOptions(i18n: I18n): ChipOption<Outcome>[] {
  return OUTCOMES.map((value) => ({ value, label: i18n._(OUTCOME_LABELS[value]) }));
}

export function getTroubleOptions(i18n: I18n): ChipOption<TroubleTag>[] {
  return TROUBLE_TAGS.map((value) => ({ value, label: i18n._(TROUBLE_LABELS[value]) }));
}
