import { isIP } from 'node:net';
import { parseHttpUrl } from '@atobanashi/contract/core/http-url';
import { DEFAULT_MAP_STYLE_URL } from '@atobanashi/contract/core/map-style';
import { HEARTBEAT_INTERVAL_MS } from '@atobanashi/contract/live';
import ipaddr from 'ipaddr.js';
import parseAddresses from 'nodemailer/lib/addressparser';
import { number, object, string, ValidationError, type InferType } from 'yup';
import { HOUR_MS } from './clock';

/** A fault that the operator must correct. Entry points print its message without a stack trace. */
export class SetupError extends Error {}

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const ORIGIN_PATTERN = /^https?:\/\/[\w.*-]+(:\d+)?\/?$/;
const DEFAULT_NEWS_KEYWORDS = 'マッチングアプリ,婚活,恋活,出会い系,ロマンス詐欺,dating app';

function splitList(list: string): string[] {
  return list.split(/[\s,]+/).filter((item) => item !== '');
}

function splitPhrases(list: string): string[] {
  return list
    .split(/[,，、]/)
    .map((phrase) => phrase.trim())
    .filter((phrase) => phrase !== '');
}

function parseProxies(setting: string): string[] {
  return setting.toLowerCase() === 'none' ? [] : splitList(setting);
}

function isProxyList(setting: string | undefined): boolean {
  return parseProxies(setting ?? '').every(
    (proxy) => isIP(proxy) !== 0 || ipaddr.isValidCIDR(proxy),
  );
}

/** Returns the bare address of `mailbox`, which may have a display name. */
function extractAddress(mailbox: string): string {
  return parseAddresses(mailbox, { flatten: true })[0]?.address ?? mailbox;
}

const requiredSetting = string().trim().required('${path} is not set');
const integerSetting = number().typeError('${path} must be a number').integer();
const portSetting = integerSetting.min(0).max(65535);
// The minimum catches a value that was meant as seconds.
const millisecondsSetting = integerSetting.min(100).max(HOUR_MS);

// Messages never quote a value, because several settings hold secrets.
const settingsSchema = object({
  DATABASE_URL: requiredSetting,
  SMTP_URL: requiredSetting.test(
    'url',
    '${path} must be an smtp:// or smtps:// URL',
    (url) => !url || (/^smtps?:\/\//.test(url) && URL.canParse(url)),
  ),
  MAIL_FROM: requiredSetting.matches(/.@./, '${path} must contain an e-mail address'),
  JWT_SECRET: requiredSetting.min(32, '${path} must have at least ${min} characters'),
  TRUST_PROXY: requiredSetting.test(
    'proxies',
    '${path} must be "none", or IP addresses or CIDR ranges separated by commas',
    isProxyList,
  ),
  CONTACT_EMAIL: string().trim().email('${path} must be an e-mail address'),
  OPERATOR_NAME: string().trim(),
  OPERATOR_ADDRESS: string().trim(),
  HOST: string().trim().default('127.0.0.1'),
  PORT: portSetting.default(3000),
  METRICS_PORT: portSetting,
  DATABASE_POOL_SIZE: integerSetting.min(1).default(10),
  DATABASE_QUEUE_SIZE: integerSetting.min(1).default(1000),
  DATABASE_TIMEOUT_MS: millisecondsSetting.default(10_000),
  DATABASE_PROBE_TIMEOUT_MS: millisecondsSetting.default(2000),
  SMTP_TIMEOUT_MS: millisecondsSetting.default(8000),
  SOCKET_HEARTBEAT_MS: millisecondsSetting.default(HEARTBEAT_INTERVAL_MS),
  SHUTDOWN_TIMEOUT_MS: millisecondsSetting.default(15_000),
  LOG_LEVEL: string().oneOf(LOG_LEVELS).default('info'),
  MAP_STYLE_URL: string().trim().default(DEFAULT_MAP_STYLE_URL),
  MAP_ORIGINS: string()
    .default('')
    .test(
      'origins',
      '${path} must be origins such as https://tiles.example, separated by commas',
      (list) => splitList(list).every((origin) => ORIGIN_PATTERN.test(origin)),
    ),
  NEWS_FEEDS: string()
    .default('')
    .test('urls', '${path} must be http or https URLs separated by commas or spaces', (list) =>
      splitList(list).every((url) => URL.canParse(url) && parseHttpUrl(url) !== undefined),
    ),
  NEWS_KEYWORDS: string().default(DEFAULT_NEWS_KEYWORDS),
  EXPO_ACCESS_TOKEN: string().trim(),
  EXPO_PUSH_ORIGIN: string()
    .trim()
    .matches(ORIGIN_PATTERN, '${path} must be an origin such as https://exp.host')
    .default('https://exp.host'),
});

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  /** How many queries may wait for a connection. */
  databaseQueueSize: number;
  databaseTimeoutMs: number;
  databaseProbeTimeoutMs: number;
  smtpUrl: string;
  smtpTimeoutMs: number;
  mailFrom: string;
  /** The address that members write to, for example to appeal a suspension. */
  contactEmail: string;
  /** The public pages show these two if they are set. */
  operatorName?: string;
  operatorAddress?: string;
  jwtSecret: string;
  trustedProxies: string[];
  host: string;
  port: number;
  /** Undefined if metrics are off. */
  metricsPort: number | undefined;
  socketHeartbeatMs: number;
  shutdownTimeoutMs: number;
  logLevel: string;
  mapStyleUrl: string;
  /** The hosts that the style loads from, besides its own. Empty if the operator named none. */
  mapOrigins: string[];
  newsFeedUrls: string[];
  newsKeywords: string[];
  expoAccessToken: string | undefined;
  expoPushOrigin: string;
}

function validateSettings(environment: NodeJS.ProcessEnv): InferType<typeof settingsSchema> {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  try {
    return settingsSchema.validateSync(Object.fromEntries(nonEmptyEntries), { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new SetupError(
      `Invalid settings:\n${error.errors.map((line) => `  ${line}`).join('\n')}`,
    );
  }
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const settings = validateSettings(environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    databaseQueueSize: settings.DATABASE_QUEUE_SIZE,
    databaseTimeoutMs: settings.DATABASE_TIMEOUT_MS,
    databaseProbeTimeoutMs: settings.DATABASE_PROBE_TIMEOUT_MS,
    smtpUrl: settings.SMTP_URL,
    smtpTimeoutMs: settings.SMTP_TIMEOUT_MS,
    mailFrom: settings.MAIL_FROM,
    contactEmail: settings.CONTACT_EMAIL ?? extractAddress(settings.MAIL_FROM),
    operatorName: settings.OPERATOR_NAME,
    operatorAddress: settings.OPERATOR_ADDRESS,
    jwtSecret: settings.JWT_SECRET,
    trustedProxies: parseProxies(settings.TRUST_PROXY),
    host: settings.HOST,
    port: settings.PORT,
    metricsPort: settings.METRICS_PORT,
    socketHeartbeatMs: settings.SOCKET_HEARTBEAT_MS,
    shutdownTimeoutMs: settings.SHUTDOWN_TIMEOUT_MS,
    logLevel: settings.LOG_LEVEL,
    mapStyleUrl: settings.MAP_STYLE_URL,
    mapOrigins: splitList(settings.MAP_ORIGINS),
    newsFeedUrls: splitList(settings.NEWS_FEEDS),
    newsKeywords: splitPhrases(settings.NEWS_KEYWORDS),
    expoAccessToken: settings.EXPO_ACCESS_TOKEN,
    expoPushOrigin: settings.EXPO_PUSH_ORIGIN,
  };
}
