import type { ProfileInput } from '@atobanashi/contract/features/profiles';
import type { Database } from '../../src/core/database/database';
import { signUp, type MemberClient, type ReachableServer } from '../api-client';

const PROFILES = {
  hana: { nickname: 'はな（見本）', mbti: 'INFP' },
  sora: { nickname: 'そら（見本）', mbti: 'ENFJ' },
  kenta: { nickname: 'けんた（見本）', mbti: 'ISTJ' },
  mio: { nickname: 'みお（見本）', mbti: 'ESFP' },
  ren: { nickname: 'れん（見本）', mbti: null },
  yuki: { nickname: 'ゆき（見本）', mbti: 'INTJ' },
  taku: { nickname: 'たく（見本）', mbti: 'ENTP' },
  nagi: { nickname: 'なぎ（見本）', mbti: 'ISFJ' },
  aoi: { nickname: 'あおい（見本）', mbti: 'ESTJ' },
  shun: { nickname: 'しゅん（見本）', mbti: 'ENFP' },
  riko: { nickname: 'りこ（見本）', mbti: 'INFP' },
  daichi: { nickname: 'だいち（見本）', mbti: 'ISFP' },
} satisfies Record<string, ProfileInput>;

export type MemberName = keyof typeof PROFILES;

export interface Community {
  members: Record<MemberName, MemberClient>;
  server: ReachableServer;
  db: Database;
}

/** One moment in the sample's history. Steps run oldest first, with the server's clock set back. */
export interface SampleStep {
  hoursAgo: number;
  run(community: Community): Promise<void>;
}

export function getSampleEmail(name: string): string {
  return `${name}@sample.example`;
}

export async function signUpMembers(server: ReachableServer): Promise<Community['members']> {
  const entries = Object.entries(PROFILES).map(async ([name, profile]) => [
    name,
    await signUp(server, getSampleEmail(name), profile),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
