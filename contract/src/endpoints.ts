import type { Endpoint } from './core/endpoint';
import { accountEndpoints } from './features/accounts';
import { authEndpoints } from './features/auth';
import { blockEndpoints } from './features/blocks';
import { contentEndpoints } from './features/content';
import { experienceEndpoints } from './features/experiences';
import { inboxEndpoints } from './features/inbox';
import { insightEndpoints } from './features/insights';
import { moderationEndpoints } from './features/moderation';
import { newsEndpoints } from './features/news';
import { pageEndpoints } from './features/pages';
import { profileEndpoints } from './features/profiles';
import { questionEndpoints } from './features/questions';
import { replyEndpoints } from './features/replies';
import { searchEndpoints } from './features/search';
import { reportEndpoints } from './features/reports';
import { spotEndpoints } from './features/spots';
import { systemEndpoints } from './features/system';
import { talkEndpoints } from './features/talk';

/** Every endpoint, by operation id. The server refuses to register one that is not listed. */
export const allEndpoints = {
  ...accountEndpoints,
  ...authEndpoints,
  ...blockEndpoints,
  ...contentEndpoints,
  ...experienceEndpoints,
  ...inboxEndpoints,
  ...insightEndpoints,
  ...moderationEndpoints,
  ...newsEndpoints,
  ...pageEndpoints,
  ...profileEndpoints,
  ...questionEndpoints,
  ...replyEndpoints,
  ...searchEndpoints,
  ...reportEndpoints,
  ...spotEndpoints,
  ...systemEndpoints,
  ...talkEndpoints,
} satisfies Record<string, Endpoint>;
