import { setImmediate } from 'node:timers/promises';
import {
  REACTION_KINDS,
  type ReactionKind,
  type ReactionState,
} from '@atobanashi/contract/features/experiences';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { CallApi } from '../../src/core/api';
import { EntityStore } from '../../src/core/data/entities';
import { createQueryClient } from '../../src/core/data/query-client';
import { ReactionStore } from '../../src/features/experiences/reaction-store';
import { createExperience } from './support/content-fixtures';

function applyReaction(state: ReactionState, kind: ReactionKind, on: boolean): ReactionState {
  return {
    reactionCounts: { ...state.reactionCounts, [kind]: Number(on) },
    myReactions: REACTION_KINDS.filter((other) =>
      other === kind ? on : state.myReactions.includes(other),
    ),
    reactionVersion: state.reactionVersion + 1,
  };
}

/** A store whose server applies each request at once, and responds when the test says so. */
function createFixture() {
  const initialExperience = createExperience();
  const entities = new EntityStore();
  entities.putContents([initialExperience]);
  const server = { state: initialExperience as ReactionState, requestCount: 0 };
  const pendingResponses: { deliver(): void; fail(error: Error): void }[] = [];

  function sendReaction(_endpoint: unknown, { kind, on }: { kind: ReactionKind; on: boolean }) {
    const state = applyReaction(server.state, kind, on);
    server.state = state;
    server.requestCount += 1;
    return new Promise((resolve, reject) =>
      pendingResponses.push({ deliver: () => resolve(state), fail: reject }),
    );
  }

  const store = new ReactionStore({
    callApi: sendReaction as CallApi,
    entities,
    queryClient: createQueryClient(),
  });
  const getExperience = () => entities.getContent('experience', '1') ?? initialExperience;
  return {
    entities,
    server,
    pendingResponses,
    tapReaction: (kind: ReactionKind) => store.toggleReaction(getExperience(), kind),
    getReaction: (kind: ReactionKind) => store.getReaction(getExperience(), kind),
    async deliverResponse() {
      pendingResponses.shift()?.deliver();
      await setImmediate();
    },
  };
}

test('five taps during one request send nothing more', async () => {
  const { tapReaction, getReaction, deliverResponse, server } = createFixture();

  for (let tapCount = 0; tapCount < 5; tapCount += 1) void tapReaction('like');
  await deliverResponse();

  expect(getReaction('like')).toEqual({ isOn: true, count: 1 });
  expect(server.requestCount).toBe(1);
});

test('a failure rejects and clears the intent', async () => {
  const { tapReaction, getReaction, pendingResponses } = createFixture();

  const tap = tapReaction('like');
  pendingResponses.shift()?.fail(new Error('Network failed'));

  await expect(tap).rejects.toThrow('Network failed');
  expect(getReaction('like')).toEqual({ isOn: false, count: 0 });
});

test("another member's like that overtakes the response is counted", async () => {
  const { tapReaction, getReaction, deliverResponse, entities, server } = createFixture();
  void tapReaction('like');

  entities.putCounters('1', {
    reactionVersion: 2,
    reactionCounts: { ...server.state.reactionCounts, like: 2 },
  });
  await deliverResponse();

  expect(getReaction('like')).toEqual({ isOn: true, count: 2 });
});

test('the display always, and the server in the end, follow the taps under any interleaving', async () => {
  const step = fc.constantFrom(...REACTION_KINDS, 'response', 'response', 'liveEvent', 'staleList');

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      const { tapReaction, getReaction, deliverResponse, entities, server, pendingResponses } =
        createFixture();
      const expectedCounts = { like: 0, laugh: 0, empathy: 0, cheer: 0 };

      for (const currentStep of steps) {
        const { reactionCounts, reactionVersion } = server.state;
        if (currentStep === 'response') await deliverResponse();
        else if (currentStep === 'liveEvent')
          entities.putCounters('1', { reactionCounts, reactionVersion });
        else if (currentStep === 'staleList') entities.putContents([createExperience()]);
        else {
          void tapReaction(currentStep);
          expectedCounts[currentStep] = 1 - expectedCounts[currentStep];
        }
        for (const kind of REACTION_KINDS)
          expect(getReaction(kind)).toEqual({
            isOn: expectedCounts[kind] === 1,
            count: expectedCounts[kind],
          });
        expect(pendingResponses.length).toBeLessThanOrEqual(1);
      }

      while (pendingResponses.length > 0) await deliverResponse();
      expect(server.state.reactionCounts).toEqual(expectedCounts);
    }),
    { seed: 1, numRuns: 200 },
  );
});
