export const STATUS_BY_ERROR_CODE = {
  invalid: 400,
  personal_info: 400,
  code_invalid: 400,
  unauthorized: 401,
  account_deleted: 401,
  forbidden: 403,
  profile_required: 403,
  suspended: 403,
  edit_window_closed: 403,
  not_found: 404,
  already_exists: 409,
  already_sent: 409,
  edit_conflict: 409,
  too_large: 413,
  slow_down: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'personal_info',
  'reserved',
  'already_exists',
  'duplicate',
  'invalid_url',
  'invalid_date',
] as const;

export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];
export type FieldErrors = Record<string, FieldErrorCode>;

export interface ErrorBody {
  code: ErrorCode;
  /** For developers. The app words `code` and `fields` in the member's language. */
  message: string;
  fields?: FieldErrors;
  /** With `already_sent`: the content that the key created, unless it has been deleted. */
  contentId?: string;
  /** With `edit_conflict`: the current value of each conflicting field. */
  savedValues?: Record<string, unknown>;
}

interface ErrorDetails {
  fields?: FieldErrors;
  contentId?: string;
  savedValues?: Record<string, unknown>;
  retryAfterSeconds?: number;
}

/** A refusal: thrown by a route handler, sent as an `ErrorBody`, and rethrown by the app's client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly fields?: FieldErrors;
  readonly contentId?: string;
  readonly savedValues?: Record<string, unknown>;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = details.fields;
    this.contentId = details.contentId;
    this.savedValues = details.savedValues;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Maps a yup test name to its code. The contract's own tests are named after their codes. */
export function toFieldErrorCode(testName: string | undefined): FieldErrorCode {
  if (testName === 'optionality') return 'required';
  return FIELD_ERROR_CODES.find((code) => code === testName) ?? 'invalid';
}
