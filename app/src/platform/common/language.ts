import { getLocales } from 'expo-localization';

export function getLanguageCode(): string | null {
  return getLocales()[0].languageCode;
}
