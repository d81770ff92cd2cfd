import { createPatch } from '@atobanashi/contract/core/patch';
import {
  GENRE_ICONS,
  GENRE_NAME_EN_LIMIT,
  GENRE_NAME_LIMIT,
  genreInputSchema,
  talkEndpoints,
  type GenreIcon,
  type TalkGenre,
} from '@atobanashi/contract/features/talk';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useDraftForm } from '../../../core/forms/use-draft-form';
import { useRootNavigation, type ScreenProps } from '../../../core/navigation';
import { PostPlaceholder } from '../../../ui/content/PostPlaceholder';
import { ChipField } from '../../../ui/form/ChipField';
import { EditorScreen } from '../../../ui/form/EditorScreen';
import { TextField } from '../../../ui/form/TextField';
import { GENRE_THEMES } from '../genre-themes';
import { useTalkLibrary } from '../use-talk-library';
import { DeleteButton } from './DeleteButton';
import { getChangedOrder, positionSchema } from './position';
import { useEditLibrary } from './use-edit-library';

const ICON_LABELS: Record<GenreIcon, MessageDescriptor> = {
  palette: msg`Palette`,
  utensils: msg`Cutlery`,
  plane: msg`Plane`,
  briefcase: msg`Briefcase`,
  compass: msg`Compass`,
  moon: msg`Moon`,
  music: msg`Music`,
  book: msg`Book`,
  film: msg`Film`,
  paw: msg`Paw`,
  leaf: msg`Leaf`,
  sparkles: msg`Sparkles`,
};

const formSchema = genreInputSchema.shape({ position: positionSchema });

function GenreForm({ genre }: { genre?: TalkGenre }): ReactNode {
  const { t } = useLingui();
  const navigation = useRootNavigation();
  const editLibrary = useEditLibrary();
  const draftForm = useDraftForm({
    draftKey: `talkGenre.${genre?.id ?? 'new'}`,
    schema: formSchema,
    defaultValues: {
      name: genre?.name ?? '',
      nameEn: genre?.nameEn ?? '',
      icon: genre?.icon ?? 'sparkles',
      position: genre?.order.toString() ?? '',
    },
    sendValues({ position, ...fields }, _idempotencyKey, baseValues) {
      const order = getChangedOrder(position, baseValues.position);
      const patch = createPatch<typeof fields>(baseValues, fields);
      return genre
        ? editLibrary(talkEndpoints.updateTalkGenre, { ...patch, order, id: genre.id })
        : editLibrary(talkEndpoints.createTalkGenre, { ...fields, order });
    },
    onSent: () => navigation.goBack(),
  });
  const { control } = draftForm.form;

  async function deleteGenre(id: string): Promise<void> {
    await editLibrary(talkEndpoints.deleteTalkGenre, { id });
    draftForm.discardDraft();
    navigation.popTo('GenreList');
  }

  const deleteButton = genre && (
    <DeleteButton
      title={t`Delete this genre?`}
      message={t`Every topic in it will be deleted too. This can't be undone.`}
      onConfirm={() => deleteGenre(genre.id)}
    />
  );
  const iconOptions = GENRE_ICONS.map((value) => ({
    value,
    label: t(ICON_LABELS[value]),
    icon: GENRE_THEMES[value].glyph,
  }));
  return (
    <EditorScreen
      title={genre ? t`Edit genre` : t`Add a genre`}
      draftForm={draftForm}
      actions={deleteButton}
    >
      <TextField
        control={control}
        name="name"
        label={t`Name in Japanese`}
        limit={GENRE_NAME_LIMIT}
      />
      <TextField
        control={control}
        name="nameEn"
        label={t`Name in English`}
        hint={t`If empty, the Japanese is shown.`}
        limit={GENRE_NAME_EN_LIMIT}
      />
      <ChipField control={control} name="icon" label={t`Picture`} options={iconOptions} />
      <TextField
        control={control}
        name="position"
        label={t`Position in the list`}
        hint={t`1 is first. New ones go last if this is empty.`}
        inputMode="numeric"
      />
    </EditorScreen>
  );
}

export function GenreFormScreen({ route }: ScreenProps<'GenreForm'>): ReactNode {
  const { t } = useLingui();
  const query = useTalkLibrary();
  const id = route.params?.id;
  const genre = query.data?.genres.find((candidate) => candidate.id === id);
  if (id && !genre) return <PostPlaceholder title={t`Edit genre`} query={query} />;
  return <GenreForm key={id} genre={genre} />;
}
