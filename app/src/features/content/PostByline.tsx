import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useRootNavigation } from '../../core/navigation';
import { Byline } from '../../ui/content/Byline';
import { ContentMenu } from './ContentMenu';
import { EDITABLE_POST_KINDS, type EditablePost } from './post-kinds';

interface PostBylineProps {
  post: EditablePost;
  onDeleted?(): void;
}

export function PostByline({ post, onDeleted }: PostBylineProps): ReactNode {
  const { id } = post;
  const { editScreen, deleteEndpoint } = EDITABLE_POST_KINDS[post.kind];
  const { callApi } = useAccount();
  const navigation = useRootNavigation();
  return (
    <Byline
      content={post}
      menu={
        <ContentMenu
          content={post}
          onEdit={() => navigation.navigate(editScreen, { id })}
          sendDelete={() => callApi(deleteEndpoint, { id })}
          onDeleted={onDeleted}
        />
      }
    />
  );
}
