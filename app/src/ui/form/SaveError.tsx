import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { UnconfirmedTextError } from '../../core/forms/use-think-twice';
import { describeError } from '../error-messages';
import { Notice } from '../Notice';
import { useAnnouncement } from '../use-announcement';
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
  const isPrompt = error instanceof UnconfirmedTextError;
  const message = error && !isPrompt ? t(describeError(error, fallback)) : undefined;
  useAnnouncement(message);
  if (isPrompt) return <ThinkTwicePrompt error={error} />;
  return message ? <Notice isError icon={CircleAlert} message={message} /> : null;
}
