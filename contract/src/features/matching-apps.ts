import type { Locale } from '../core/fields';
import { foldName } from '../core/text';

interface MatchingApp {
  /** The stored spelling. */
  name: string;
  englishName?: string;
  aliases: string[];
}

const MATCHING_APPS: MatchingApp[] = [
  { name: 'Pairs', aliases: ['ペアーズ', 'ペアズ'] },
  { name: 'with', aliases: ['ウィズ', 'ウイズ'] },
  { name: 'tapple', aliases: ['タップル', 'タップル誕生'] },
  { name: 'Omiai', aliases: ['オミアイ'] },
  { name: 'Tinder', aliases: ['ティンダー', 'テインダー'] },
  { name: 'Bumble', aliases: ['バンブル'] },
  { name: 'youbride', aliases: ['ユーブライド'] },
  { name: 'marrish', aliases: ['マリッシュ'] },
  {
    name: '東カレデート',
    englishName: 'Tokare Date',
    aliases: ['東カレ', 'トウカレデート', 'Tokare'],
  },
  { name: 'バチェラーデート', englishName: 'Bachelor Date', aliases: ['バチェラー', 'バチェデ'] },
  { name: 'Dine', aliases: ['ダイン'] },
];

export const MATCHING_APP_NAMES = MATCHING_APPS.map((app) => app.name);

/** As the value of an `appName` filter, selects every app outside the catalog. */
export const OTHER_APPS = 'other';

function foldAppName(name: string): string {
  return foldName(name).replaceAll('・', '');
}

const appNameBySpelling = new Map(
  MATCHING_APPS.flatMap(({ name, englishName = name, aliases }) =>
    [name, englishName, ...aliases].map((spelling) => [foldAppName(spelling), name] as const),
  ),
);

/** Returns the catalog's spelling of `typedName`, or `typedName` for an app outside the catalog. */
export function normalizeAppName(typedName: string): string {
  return appNameBySpelling.get(foldAppName(typedName)) ?? typedName;
}

/** Returns `appName` for an app in the catalog, and `OTHER_APPS` for any other. */
export function getAppGroup(appName: string): string {
  return MATCHING_APP_NAMES.includes(appName) ? appName : OTHER_APPS;
}

export function localizeAppName(appName: string, locale: Locale): string {
  if (locale === 'ja') return appName;
  return MATCHING_APPS.find((app) => app.name === appName)?.englishName ?? appName;
}
