import { MAX_WATCHED_IDS } from '@atobanashi/contract/live';

/**
 * The ids to receive live events for: those that are rendered, then the most recently rendered, so
 * that a card which scrolls back into view is up to date.
 */
export class WatchList {
  // A Map iterates in insertion order, here from the least to the most recently retained.
  private readonly referenceCounts = new Map<string, number>();

  getIds(): string[] {
    return [...this.referenceCounts.keys()].slice(-MAX_WATCHED_IDS);
  }

  retainId(id: string): void {
    const referenceCount = this.referenceCounts.get(id) ?? 0;
    this.referenceCounts.delete(id);
    this.referenceCounts.set(id, referenceCount + 1);
    this.evictReleasedIds();
  }

  releaseId(id: string): void {
    this.referenceCounts.set(id, (this.referenceCounts.get(id) ?? 1) - 1);
    this.evictReleasedIds();
  }

  private evictReleasedIds(): void {
    for (const [id, referenceCount] of this.referenceCounts) {
      if (this.referenceCounts.size <= MAX_WATCHED_IDS) break;
      if (referenceCount === 0) this.referenceCounts.delete(id);
    }
  }
}
