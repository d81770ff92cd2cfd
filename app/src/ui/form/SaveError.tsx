import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { UnconfirmedTextError } from '../../core/forms/use-think-twice';
import { describeError } from '../error-messages';
import { Notice } from '../Notice';
import { ThinkTwicePrompt } from './ThinkTwicePrompt';

/** Says why a write has not gone through. Renders nothing without an error. */
export function SaveError({
  error,
  fallback,
}: {
  error: unknown;
  fallback?: MessageDescriptor;
}): ReactNode {
  const { t } = useLingui();
  if (error instanceof UnconfirmedTextError) return <ThinkTwicePrompt error={error} />;
  return error ? (
    <Notice isError icon={CircleAlert} message={t(describeError(error, fallback))} />
  ) : null;
}
