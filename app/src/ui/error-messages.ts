import { ApiError, toFieldErrorCode, type ErrorCode } from '@atobanashi/contract/core/errors';
import type { TextLimit } from '@atobanashi/contract/core/fields';
import { findPersonalInfo } from '@atobanashi/contract/core/personal-info';
import { createExcerpt } from '@atobanashi/contract/core/text';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { EditConflictError } from '../core/forms/edit-conflict-error';

const MESSAGE_BY_ERROR_CODE: Partial<Record<ErrorCode, MessageDescriptor>> = {
  code_invalid: msg`Code invalid or expired`,
  forbidden: msg`You don't have permission to do that.`,
  suspended: msg`You can't do that while your account is suspended.`,
  edit_window_closed: msg`Posts can be edited for 24 hours only.`,
  not_found: msg`This is no longer available.`,
  already_sent: msg`Your earlier text was already posted. Your changes are still here, and sending them makes a new post.`,
  too_large: msg`That is too large to send.`,
};

function describeEditConflict({ savedTexts }: EditConflictError): MessageDescriptor {
  const savedText = createExcerpt(savedTexts.join(' / '));
  return savedText === ''
    ? msg`Another moderator has changed the same field. Save again to replace their change.`
    : msg`Another moderator has changed the same field to “${savedText}”. Save again to replace it.`;
}

/** Words a failed write. `fallback` covers network and server failures. */
export function describeError(
  error: unknown,
  fallback = msg`Couldn't save — retry`,
): MessageDescriptor {
  if (error instanceof EditConflictError) return describeEditConflict(error);
  if (!(error instanceof ApiError)) return fallback;
  if (error.code === 'slow_down') {
    const minutes = Math.ceil((error.retryAfterSeconds ?? 1) / 60);
    return msg`Slow down. Try again in ${minutes} min.`;
  }
  return MESSAGE_BY_ERROR_CODE[error.code] ?? fallback;
}

/** Words the error `errorType` of a text field that holds `text`. */
export function describeTextError(
  errorType: string,
  text: string,
  limit?: TextLimit,
): MessageDescriptor {
  const code = toFieldErrorCode(errorType);
  const { min = 0, max = 0 } = limit ?? {};
  if (code === 'too_short' && min > 1) return msg`Enter at least ${min} characters`;
  if (code === 'too_short' || code === 'required') return msg`Fill this in`;
  if (code === 'too_long') return msg`Keep it to ${max} characters`;
  if (code === 'reserved') return msg`This name could be mistaken for staff. Choose another.`;
  if (code === 'already_exists') return msg`This name already exists`;
  if (code === 'duplicate') return msg`This has already been added`;
  if (code === 'invalid_url') return msg`Enter a full link that starts with https:// or http://`;
  if (code === 'invalid_date') return msg`Enter today or an earlier date, as year/month/day`;
  if (code === 'personal_info') {
    const matchedWords = createExcerpt(
      findPersonalInfo(text)
        .map((match) => match.text)
        .join(', '),
    );
    return msg`The community rules don't allow personal information such as phone numbers, e-mail addresses, links or IDs. Remove: ${matchedWords}`;
  }
  return msg`Check what you entered`;
}
