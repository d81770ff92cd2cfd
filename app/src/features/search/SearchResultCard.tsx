import type { SearchResult } from '@atobanashi/contract/features/search';
import { createSnippet } from '@atobanashi/contract/features/search/matches';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useContent } from '../../core/data/use-content';
import { Entry } from '../../ui/content/Entry';
import { Column } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';
import { PostByline } from '../content/PostByline';
import { useOpenPost } from '../content/use-open-post';
import { ExperienceFacts } from '../experiences/ExperienceFacts';
import { QuestionTags } from '../questions/QuestionTags';
import { HighlightedText } from './HighlightedText';

interface SearchResultCardProps {
  result: SearchResult;
  terms: string[];
}

export const SearchResultCard = observer(function SearchResultCard({
  result,
  terms,
}: SearchResultCardProps): ReactNode {
  const openPost = useOpenPost();
  const post = useContent(result.kind, result.id);
  if (!post) return null;
  // After an edit, the server's snippet may quote text that the author has removed.
  const snippet =
    post.version === result.version
      ? result.snippet
      : createSnippet(post.body ?? post.excerpt, terms);
  return (
    <Entry>
      <PostByline post={post} />
      <Touchable role="link" onPress={() => openPost(post.kind, post.id)}>
        <Column gap="sm">
          {post.kind === 'experience' ? (
            <ExperienceFacts experience={post} />
          ) : (
            <>
              <QuestionTags question={post} showsKind />
              <HighlightedText variant="heading" text={post.title} terms={terms} />
            </>
          )}
          {snippet !== '' && <HighlightedText text={snippet} terms={terms} />}
        </Column>
      </Touchable>
    </Entry>
  );
});
