import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { describeError } from '../error-messages';
import { Notice } from '../Notice';

/** Says why a write failed. Renders nothing without an error. */
export function SaveError({
  error,
  fallback,
}: {
  error: unknown;
  fallback?: MessageDescriptor;
}): ReactNode {
  const { t } = useLingui();
  return error ? (
    <Notice isError icon={CircleAlert} message={t(describeError(error, fallback))} />
  ) : null;
}
