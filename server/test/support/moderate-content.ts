import type { ContentKind } from '@atobanashi/contract/core/content';
import { createModerator } from './fixtures';
import { applyAction } from './moderation';

/** Hides or restores `content` as a new moderator. */
export async function moderateContent(
  server: Parameters<typeof createModerator>[0],
  content: { kind: ContentKind; id: string },
  action: 'hide' | 'restore',
) {
  await applyAction(await createModerator(server), action, content);
}
