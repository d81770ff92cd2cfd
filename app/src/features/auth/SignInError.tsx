import { msg } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { SaveError } from '../../ui/form/SaveError';

export function SignInError({ error }: { error: unknown }): ReactNode {
  return <SaveError error={error} fallback={msg`Sign-in unavailable, try again`} />;
}
