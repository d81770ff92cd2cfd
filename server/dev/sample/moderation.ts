import type { ReportReason } from '@atobanashi/contract/core/report-reasons';
import { allEndpoints as api } from '@atobanashi/contract/endpoints';
import { signUp, type MemberClient } from '../api-client';
import { getSampleEmail, type Community, type MemberName, type SampleStep } from './community';

export const SAMPLE_MODERATOR_EMAIL = getSampleEmail('moderator');

interface ReportedReply {
  hoursAgo: number;
  body: string;
  reports: { reporter: MemberName; reason: ReportReason; note?: string }[];
}

const REPORTED_REPLIES: ReportedReply[] = [
  {
    hoursAgo: 9,
    body: 'そんな服で行くからでしょ。見る目がないだけでは？',
    reports: [
      { reporter: 'mio', reason: 'slander', note: 'ほかの体験談にも同じ調子で返信しています。' },
    ],
  },
  {
    hoursAgo: 3,
    body: 'スマホだけで月30万円稼げる副業、興味ある方は一緒に始めませんか？',
    reports: [
      { reporter: 'sora', reason: 'solicitation', note: '副業の勧誘です。' },
      { reporter: 'kenta', reason: 'solicitation' },
      { reporter: 'yuki', reason: 'other' },
    ],
  },
];

function signUpReportedMember({ server }: Community): Promise<MemberClient> {
  return signUp(server, getSampleEmail('gen'), { nickname: 'げん（見本）' });
}

async function createModerator({ server, db }: Community): Promise<void> {
  const { user } = await signUp(server, SAMPLE_MODERATOR_EMAIL, { nickname: 'みまもり（見本）' });
  await db.updateTable('users').set({ role: 'moderator' }).where('id', '=', user.id).execute();
}

async function postReportedReply(
  community: Community,
  { body, reports }: ReportedReply,
): Promise<void> {
  const author = await signUpReportedMember(community);
  const [latestPost] = (await author.callApi(api.listExperiences, {})).items;
  if (!latestPost) throw new Error('No sample experience is older than the reported reply');
  const reply = await author.callApi(api.createReply, { parentId: latestPost.id, body });
  for (const { reporter, ...details } of reports)
    await community.members[reporter].callApi(api.createReport, {
      targetType: 'reply',
      targetId: reply.id,
      ...details,
    });
}

async function reportMember(community: Community): Promise<void> {
  const { user } = await signUpReportedMember(community);
  await community.members.sora.callApi(api.createReport, {
    targetType: 'user',
    targetId: user.id,
    reason: 'solicitation',
    note: '勧誘のためのアカウントだと思います。',
  });
}

export const moderationSteps: SampleStep[] = [
  { hoursAgo: 10, run: createModerator },
  ...REPORTED_REPLIES.map((reply): SampleStep => ({
    hoursAgo: reply.hoursAgo,
    run: (community) => postReportedReply(community, reply),
  })),
  { hoursAgo: 2, run: reportMember },
];
