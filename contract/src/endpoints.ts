import type { Endpoint } from './core/endpoint';
import { authEndpoints } from './features/auth';
import { experienceEndpoints } from './features/experiences';
import { insightEndpoints } from './features/insights';
import { profileEndpoints } from './features/profiles';
import { questionEndpoints } from './features/questions';
import { replyEndpoints } from './features/replies';
import { spotEndpoints } from './features/spots';
import { systemEndpoints } from './features/system';

/** Every endpoint, by operation id. The server refuses to register one that is not listed. */
export const allEndpoints = {
  ...authEndpoints,
  ...experienceEndpoints,
  ...insightEndpoints,
  ...profileEndpoints,
  ...questionEndpoints,
  ...replyEndpoints,
  ...spotEndpoints,
  ...systemEndpoints,
} satisfies Record<string, Endpoint>;
