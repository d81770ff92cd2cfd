import type { Author, ContentKind } from '@atobanashi/contract/core/content';
import { compareStructural, makeAutoObservable, observable } from 'mobx';
import type { AnyContent, ContentOfKind } from './content-types';
import { mergeContent, mergeCounters, type Counters } from './merge-content';

/** Content of these kinds can lose its attribution while its author remains a member. */
const UNATTRIBUTABLE_KINDS: ContentKind[] = ['spot'];

/** One record for each item and each author, so that a change reaches every screen that shows it. */
export class EntityStore {
  /** Increases whenever a record changes. */
  revision = 0;
  private readonly contentById = observable.map<string, AnyContent>({}, { deep: false });
  /** Null for a deleted user. */
  private readonly authorsById = observable.map<string, Author | null>({}, { deep: false });
  // Keeps a response that was already in flight from bringing a removed item back.
  private readonly removedVersionsById = new Map<string, number>();

  constructor() {
    makeAutoObservable(this);
  }

  hasContent(id: string): boolean {
    return this.contentById.has(id);
  }

  wasRemoved(id: string): boolean {
    return !this.hasContent(id) && this.removedVersionsById.has(id);
  }

  getAnyContent(id: string): AnyContent | undefined {
    const content = this.contentById.get(id);
    if (content?.kind === 'question' && content.helpfulReply)
      return { ...this.joinAuthor(content), helpfulReply: this.joinAuthor(content.helpfulReply) };
    return content && this.joinAuthor(content);
  }

  getContent<Kind extends AnyContent['kind']>(
    kind: Kind,
    id: string,
  ): ContentOfKind<Kind> | undefined {
    const content = this.getAnyContent(id);
    return content?.kind === kind ? (content as ContentOfKind<Kind>) : undefined;
  }

  putContents(contents: AnyContent[]): void {
    for (const content of contents) {
      if (content.version <= (this.removedVersionsById.get(content.id) ?? 0)) continue;
      const current = this.contentById.get(content.id);
      this.recordAuthor(content, current?.author);
      if (content.kind === 'question' && content.helpfulReply)
        this.putContents([content.helpfulReply]);
      this.setContent(current ? mergeContent(current, content) : content);
    }
  }

  putAuthor({ id, nickname, mbti, avatarUrl, version }: Author): void {
    const current = this.authorsById.get(id);
    if (current === null || version <= (current?.version ?? 0)) return;
    this.authorsById.set(id, { id, nickname, mbti, avatarUrl, version });
    this.revision += 1;
  }

  /** Shows all content by `authorId` as a deleted user's. Later copies of the author are ignored. */
  removeAuthor(authorId: string): void {
    this.authorsById.set(authorId, null);
    this.revision += 1;
  }

  putCounters(id: string, counters: Counters): void {
    const current = this.contentById.get(id);
    if (current) this.setContent(mergeCounters(current, counters));
  }

  /** Sets fields that describe the viewer's own state, which no version covers. */
  patchContent(id: string, fields: Partial<AnyContent>): void {
    const current = this.contentById.get(id);
    if (current) this.setContent({ ...current, ...fields } as AnyContent);
  }

  /** Removes an item from every screen. Copies up to `removedVersion` are ignored from then on. */
  removeContent(id: string, removedVersion = 0): void {
    this.removedVersionsById.set(
      id,
      Math.max(removedVersion, this.removedVersionsById.get(id) ?? 0),
    );
    this.contentById.delete(id);
    this.revision += 1;
  }

  removeContentByAuthor(authorId: string): void {
    for (const content of [...this.contentById.values()]) {
      if (content.author?.id === authorId) this.removeContent(content.id);
    }
  }

  private recordAuthor({ author, kind }: AnyContent, previousAuthor?: Author | null): void {
    if (author) {
      this.putAuthor(author);
    } else if (previousAuthor && !UNATTRIBUTABLE_KINDS.includes(kind)) {
      this.removeAuthor(previousAuthor.id);
    }
  }

  private joinAuthor<Item extends AnyContent>(content: Item): Item {
    if (!content.author) return content;
    return { ...content, author: this.authorsById.get(content.author.id) ?? null };
  }

  private setContent(content: AnyContent): void {
    // An unchanged record keeps its identity, so that a refetch re-renders no card.
    if (compareStructural(content, this.contentById.get(content.id))) return;
    this.contentById.set(content.id, content);
    this.revision += 1;
  }
}
