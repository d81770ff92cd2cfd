import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import type { ReactionKind } from '@atobanashi/contract/features/experiences';
import type { Community, SampleStep } from './community';
import { EARLIER_STORIES } from './earlier-stories';
import { STORIES, type Story } from './stories';

const GOOD_DATE_REACTIONS: ReactionKind[] = [
  'like',
  'like',
  'cheer',
  'like',
  'empathy',
  'like',
  'cheer',
];
const BAD_DATE_REACTIONS: ReactionKind[] = [
  'empathy',
  'cheer',
  'empathy',
  'like',
  'cheer',
  'empathy',
  'cheer',
];

async function postStory(
  { members }: Community,
  story: Story,
  reactionCount: number,
): Promise<void> {
  const { author, hoursAgo, replies = [], ...input } = story;
  const { id } = await members[author].callApi(api.createExperience, input);
  for (const [replier, body] of replies)
    await members[replier].callApi(api.createReply, { parentId: id, body });

  const readers = Object.values(members).filter((member) => member !== members[author]);
  const kinds = story.satisfaction >= 4 ? GOOD_DATE_REACTIONS : BAD_DATE_REACTIONS;
  for (const [index, kind] of kinds.slice(0, reactionCount).entries()) {
    await readers[index]?.callApi(api.setReaction, { experienceId: id, kind, on: true });
  }
}

export const experienceSteps: SampleStep[] = [...STORIES, ...EARLIER_STORIES].map(
  (story, index) => ({
    hoursAgo: story.hoursAgo,
    run: (community) => postStory(community, story, 7 - (index % 5)),
  }),
);
