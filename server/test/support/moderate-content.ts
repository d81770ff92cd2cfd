import type { ContentKind } from '@atobanashi/contract/core/content';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { createModerator } from './fixtures';

/** Hides or restores `content` as a new moderator. */
export async function moderateContent(
  server: Parameters<typeof createModerator>[0],
  content: { kind: ContentKind; id: string },
  action: 'hide' | 'restore',
) {
  const moderator = await createModerator(server);
  await moderator.callApi(api.applyAction, {
    targetType: content.kind,
    targetId: content.id,
    action,
  });
}
