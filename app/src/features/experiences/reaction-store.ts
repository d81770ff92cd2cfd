import {
  experienceEndpoints,
  REACTION_KINDS,
  type ReactionKind,
  type ReactionState,
} from '@atobanashi/contract/features/experiences';
import { makeAutoObservable, observable } from 'mobx';
import { invalidateEndpoints, type DataSource } from '../../core/data/query-client';

interface PendingReactions {
  /** The server's last answer. Live counts are ignored meanwhile, since they may include an intent. */
  confirmed: ReactionState;
  intents: Partial<Record<ReactionKind, boolean>>;
}

type ReactionTarget = ReactionState & { id: string };

/** Shows a tap at once as the confirmed count plus the member's intent, and sends taps in order. */
export class ReactionStore {
  private readonly pendingById = observable.map<string, PendingReactions>({}, { deep: false });

  constructor(private readonly source: DataSource) {
    makeAutoObservable<this, 'source'>(this, { source: false });
  }

  getReaction(experience: ReactionTarget, kind: ReactionKind): { count: number; isOn: boolean } {
    const { confirmed, intents } = this.getPending(experience);
    const isConfirmedOn = confirmed.myReactions.includes(kind);
    const isOn = intents[kind] ?? isConfirmedOn;
    return { isOn, count: confirmed.reactionCounts[kind] + Number(isOn) - Number(isConfirmedOn) };
  }

  /** Rejects if sending fails, which clears every intent on `experience`. */
  async toggleReaction(experience: ReactionTarget, kind: ReactionKind): Promise<void> {
    const isSending = this.pendingById.has(experience.id);
    const { confirmed, intents } = this.getPending(experience);
    this.pendingById.set(experience.id, {
      confirmed,
      intents: { ...intents, [kind]: !this.getReaction(experience, kind).isOn },
    });
    if (isSending) return;
    try {
      await this.sendIntents(experience);
    } finally {
      this.clearPending(experience.id);
    }
  }

  private getPending(experience: ReactionTarget): PendingReactions {
    return this.pendingById.get(experience.id) ?? { confirmed: experience, intents: {} };
  }

  private async sendIntents(experience: ReactionTarget): Promise<void> {
    const { confirmed, intents } = this.getPending(experience);
    const kind = REACTION_KINDS.find(
      (candidate) => intents[candidate] === !confirmed.myReactions.includes(candidate),
    );
    if (kind === undefined) return;
    const input = { experienceId: experience.id, kind, on: intents[kind] === true };
    this.confirmState(
      experience,
      await this.source.callApi(experienceEndpoints.setReaction, input),
    );
    if (kind === 'like')
      invalidateEndpoints(this.source, [experienceEndpoints.listLikedExperiences]);
    await this.sendIntents(experience);
  }

  private confirmState(experience: ReactionTarget, confirmed: ReactionState): void {
    this.pendingById.set(experience.id, { ...this.getPending(experience), confirmed });
    this.source.entities.putCounters(experience.id, confirmed);
    // A live event may have brought newer counts, but it never carries the member's own reactions.
    this.source.entities.patchContent(experience.id, { myReactions: confirmed.myReactions });
  }

  private clearPending(id: string): void {
    this.pendingById.delete(id);
  }
}
