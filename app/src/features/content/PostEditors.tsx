import { ApiError } from '@atobanashi/contract/core/errors';
import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactNode } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { ISchema } from 'yup';
import type { CallApi } from '../../core/api';
import { useAccount } from '../../core/context';
import { invalidateEndpoints, type DataSource } from '../../core/data/query-client';
import { usePost } from '../../core/data/use-content';
import { useDraftForm, type DraftForm } from '../../core/forms/use-draft-form';
import { useRootNavigation } from '../../core/navigation';
import { PostPlaceholder } from '../../ui/content/PostPlaceholder';
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet';
import { useSheet } from '../../ui/sheet/SheetProvider';
import { EDITABLE_POST_KINDS, type EditablePost } from './post-kinds';

export interface PostFormProps<Values extends FieldValues> {
  title: string;
  submitLabel: string;
  draftForm: DraftForm<Values>;
  isNewPost?: boolean;
}

/** What differs between the editors of two kinds of post. */
export interface PostEditorConfig<Values extends FieldValues> {
  kind: EditablePost['kind'];
  newTitle: MessageDescriptor;
  editTitle: MessageDescriptor;
  schema: ISchema<Values>;
  emptyValues: DefaultValues<Values>;
  Form: ComponentType<PostFormProps<Values>>;
  createPost(callApi: CallApi, values: Values, idempotencyKey: string): Promise<EditablePost>;
  updatePost(callApi: CallApi, values: Values & { id: string }): Promise<EditablePost>;
}

interface EditorProps<Values extends FieldValues> {
  config: PostEditorConfig<Values>;
}

function storeSavedPost(source: DataSource, post: EditablePost): EditablePost {
  source.entities.putContents([post]);
  invalidateEndpoints(source, [...EDITABLE_POST_KINDS[post.kind].listEndpoints]);
  return post;
}

interface NewPostEditorProps<Values extends FieldValues> extends EditorProps<Values> {
  onPosted?(id: string): void;
}

export function NewPostEditor<Values extends FieldValues>({
  config,
  onPosted,
}: NewPostEditorProps<Values>): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const navigation = useRootNavigation();
  const { openSheet } = useSheet();
  const draftForm = useDraftForm({
    draftKey: `${config.kind}.new`,
    schema: config.schema,
    defaultValues: config.emptyValues,
    sendValues: createPost,
    onSent: showPost,
  });

  async function createPost(values: Values, idempotencyKey: string): Promise<EditablePost> {
    try {
      return storeSavedPost(
        account,
        await config.createPost(account.callApi, values, idempotencyKey),
      );
    } catch (error) {
      const earlierPostId = error instanceof ApiError ? error.contentId : undefined;
      if (earlierPostId !== undefined && navigation.isFocused())
        offerUpdate({ ...values, id: earlierPostId });
      throw error;
    }
  }

  /** After a lost response, sending a corrected draft would publish the same story twice. */
  function offerUpdate(changes: Values & { id: string }): void {
    openSheet(
      <ConfirmSheet
        title={t`Your earlier text was already posted`}
        message={t`It arrived just before the connection dropped. You can replace it with what you have now.`}
        confirmLabel={t`Replace it`}
        isDestructive={false}
        onConfirm={async () => {
          const post = storeSavedPost(account, await config.updatePost(account.callApi, changes));
          draftForm.discardDraft();
          if (navigation.isFocused()) showPost(post);
        }}
      />,
    );
  }

  function showPost({ kind, id }: EditablePost): void {
    onPosted?.(id);
    navigation.replace(EDITABLE_POST_KINDS[kind].detailScreen, { id });
  }

  return (
    <config.Form title={t(config.newTitle)} submitLabel={t`Post`} draftForm={draftForm} isNewPost />
  );
}

export const ExistingPostEditor = observer(function ExistingPostEditor<Values extends FieldValues>({
  config,
  id,
}: EditorProps<Values> & { id: string }): ReactNode {
  const { t } = useLingui();
  const query = usePost(config.kind, id);
  if (query.post?.body === undefined)
    return <PostPlaceholder title={t(config.editTitle)} query={query} />;
  return <LoadedPostEditor key={id} config={config} post={query.post} />;
});

function LoadedPostEditor<Values extends FieldValues>({
  config,
  post,
}: EditorProps<Values> & { post: EditablePost }): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const navigation = useRootNavigation();
  const { kind, id } = post;
  const draftForm = useDraftForm({
    draftKey: `${kind}.${id}`,
    schema: config.schema,
    defaultValues: config.schema.cast(post, { stripUnknown: true }) as DefaultValues<Values>,
    sendValues: async (values) =>
      storeSavedPost(account, await config.updatePost(account.callApi, { ...values, id })),
    onSent: () => navigation.popTo(EDITABLE_POST_KINDS[kind].detailScreen, { id }),
  });
  return <config.Form title={t(config.editTitle)} submitLabel={t`Save`} draftForm={draftForm} />;
}
