import {
  SPOT_COMMENT_LIMIT,
  spotCommentFormSchema,
  spotEndpoints,
  type Spot,
} from '@atobanashi/contract/features/spots';
import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useAccount } from '../../../core/context';
import { refetchPost } from '../../../core/data/content-events';
import { getQueryKey } from '../../../core/data/query-client';
import { useContent } from '../../../core/data/use-content';
import { useContentIds } from '../../../core/data/use-paged-query';
import { useDraftForm } from '../../../core/forms/use-draft-form';
import { Button } from '../../../ui/Button';
import { Byline } from '../../../ui/content/Byline';
import { Composer } from '../../../ui/form/Composer';
import { Column } from '../../../ui/Layout';
import { Skeleton } from '../../../ui/list/Skeleton';
import { LoadError } from '../../../ui/LoadError';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { SPACE } from '../../../ui/tokens';
import { ContentMenu } from '../../content/ContentMenu';

export const SpotComments = observer(function SpotComments({ spot }: { spot: Spot }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { id: spotId, replyVersion } = spot;
  const { queryClient } = useAccount();
  const query = useContentIds(spotEndpoints.listSpotComments, { spotId });

  useEffect(() => {
    void queryClient.invalidateQueries({
      queryKey: getQueryKey(spotEndpoints.listSpotComments, { spotId }),
    });
  }, [queryClient, spotId, replyVersion]);

  function renderComments(): ReactNode {
    if (query.items?.length) return query.items.map((id) => <CommentRow key={id} id={id} />);
    if (query.items || spot.replyCount === 0)
      return <Text color="textMuted">{t`No comments yet. Been here? Say what was good.`}</Text>;
    if (query.error) return <LoadError error={query.error} onRetry={query.retryFetch} />;
    return (
      <Column style={styles.skeleton}>
        <Skeleton entryCount={1} />
      </Column>
    );
  }

  return (
    <Column gap="md" style={styles.section}>
      <Text role="heading" aria-level={2} variant="label" color="textMuted">
        {t`Recommendations`}
      </Text>
      {renderComments()}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={query.error ? t`Retry` : t`Show older comments`}
          isBusy={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
    </Column>
  );
});

const CommentRow = observer(function CommentRow({ id }: { id: string }): ReactNode {
  const account = useAccount();
  const comment = useContent('spotComment', id);
  if (!comment) return null;
  return (
    <Column role="article" gap="xs">
      <Byline
        content={comment}
        menu={
          <ContentMenu
            content={comment}
            sendDelete={() => account.callApi(spotEndpoints.deleteSpotComment, { id })}
            onDeleted={() => refetchPost(account, comment.spotId)}
          />
        }
      />
      <Text selectable>{comment.body}</Text>
    </Column>
  );
});

export function SpotCommentComposer({ spotId }: { spotId: string }): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const draftForm = useDraftForm({
    draftKey: `spotComment.${spotId}`,
    schema: spotCommentFormSchema,
    defaultValues: { body: '' },
    async sendValues({ body }, idempotencyKey) {
      await account.callApi(spotEndpoints.createSpotComment, { spotId, body }, { idempotencyKey });
      // The spot's new `replyVersion` reloads the comments.
      refetchPost(account, spotId);
    },
    onSent: () => Keyboard.dismiss(),
  });
  return <Composer draftForm={draftForm} label={t`Write a comment`} limit={SPOT_COMMENT_LIMIT} />;
}

const useStyles = createThemedStyles((colors) => ({
  // The sheet already has the page margins that a skeleton brings.
  skeleton: { marginHorizontal: -SPACE.page, marginTop: -SPACE.lg },
  section: { paddingTop: SPACE.lg, borderTopWidth: 1, borderTopColor: colors.divider },
}));
