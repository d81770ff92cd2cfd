import type { Access } from '@atobanashi/contract/core/endpoint';
import { ApiError } from '@atobanashi/contract/core/errors';
import type { Viewer } from '../sessions';

export function assertAccess(viewer: Viewer, access: Exclude<Access, 'guest'>): void {
  if (access === 'account') return;
  if (viewer.profile === null)
    throw new ApiError('profile_required', 'Create a profile with POST /me first');
  if (access === 'member') return;
  if (viewer.status !== 'active') throw new ApiError('suspended', 'The account is suspended');
  if (access === 'activeMember') return;
  if (viewer.role !== 'moderator')
    throw new ApiError('forbidden', 'The moderator role is required');
}
