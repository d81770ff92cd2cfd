import { createPatch } from '@atobanashi/contract/core/patch';
import {
  talkEndpoints,
  TOPIC_TEXT_EN_LIMIT,
  TOPIC_TEXT_LIMIT,
  topicInputSchema,
  type TalkGenre,
  type TalkTopic,
} from '@atobanashi/contract/features/talk';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useDraftForm } from '../../../core/forms/use-draft-form';
import { useRootNavigation, type ScreenProps } from '../../../core/navigation';
import { PostPlaceholder } from '../../../ui/content/PostPlaceholder';
import { ChipField } from '../../../ui/form/ChipField';
import { EditorScreen } from '../../../ui/form/EditorScreen';
import { TextField } from '../../../ui/form/TextField';
import { getGenreName } from '../localized-text';
import { useTalkLibrary } from '../use-talk-library';
import { DeleteButton } from './DeleteButton';
import { getChangedOrder, positionSchema } from './position';
import { useEditLibrary } from './use-edit-library';

const formSchema = topicInputSchema.shape({ position: positionSchema });

interface TopicFormProps {
  genres: TalkGenre[];
  /** The genre that a new topic starts in. */
  genreId: string;
  topic?: TalkTopic;
}

function TopicForm({ genres, genreId, topic }: TopicFormProps): ReactNode {
  const { t, i18n } = useLingui();
  const navigation = useRootNavigation();
  const editLibrary = useEditLibrary();
  const draftForm = useDraftForm({
    draftKey: topic ? `talkTopic.${topic.id}` : `talkTopic.new.${genreId}`,
    schema: formSchema,
    defaultValues: {
      genreId: topic?.genreId ?? genreId,
      text: topic?.text ?? '',
      textEn: topic?.textEn ?? '',
      position: topic?.order.toString() ?? '',
    },
    sendValues({ position, ...fields }, _idempotencyKey, baseValues) {
      const order = getChangedOrder(position, baseValues.position);
      const patch = createPatch<typeof fields>(baseValues, fields);
      return topic
        ? editLibrary(talkEndpoints.updateTalkTopic, { ...patch, order, id: topic.id })
        : editLibrary(talkEndpoints.createTalkTopic, { ...fields, order });
    },
    onSent: () => navigation.goBack(),
  });
  const { control } = draftForm.form;

  async function deleteTopic(id: string): Promise<void> {
    await editLibrary(talkEndpoints.deleteTalkTopic, { id });
    draftForm.discardDraft();
    navigation.goBack();
  }

  const deleteButton = topic && (
    <DeleteButton
      title={t`Delete this topic?`}
      message={t`It will also leave members' starred topics. This can't be undone.`}
      onConfirm={() => deleteTopic(topic.id)}
    />
  );
  const genreOptions = genres.map((genre) => ({
    value: genre.id,
    label: getGenreName(genre, i18n.locale),
  }));
  return (
    <EditorScreen
      title={topic ? t`Edit topic` : t`Add a topic`}
      draftForm={draftForm}
      actions={deleteButton}
    >
      <TextField
        control={control}
        name="text"
        label={t`Topic in Japanese`}
        limit={TOPIC_TEXT_LIMIT}
        isWrapping
      />
      <TextField
        control={control}
        name="textEn"
        label={t`Topic in English`}
        hint={t`If empty, the Japanese is shown.`}
        limit={TOPIC_TEXT_EN_LIMIT}
        isWrapping
      />
      <ChipField control={control} name="genreId" label={t`Genre`} options={genreOptions} />
      <TextField
        control={control}
        name="position"
        label={t`Position in the list`}
        hint={t`1 is the lightest. New ones go last if this is empty.`}
        inputMode="numeric"
      />
    </EditorScreen>
  );
}

export function TopicFormScreen({ route }: ScreenProps<'TopicForm'>): ReactNode {
  const { t } = useLingui();
  const query = useTalkLibrary();
  const { genreId, id } = route.params;
  const topic = query.data?.topics.find((candidate) => candidate.id === id);
  if (!query.data || (id && !topic)) return <PostPlaceholder title={t`Edit topic`} query={query} />;
  return <TopicForm key={id} genres={query.data.genres} genreId={genreId} topic={topic} />;
}
