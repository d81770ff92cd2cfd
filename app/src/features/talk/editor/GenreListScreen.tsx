import { MAX_GENRE_COUNT, talkEndpoints } from '@atobanashi/contract/features/talk';
import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../core/navigation';
import { PostPlaceholder } from '../../../ui/content/PostPlaceholder';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { WIDE_COLUMN_WIDTH } from '../../../ui/tokens';
import { useTalkLibrary } from '../use-talk-library';
import { OrderedList } from './OrderedList';
import { useEditLibrary } from './use-edit-library';

export function GenreListScreen({ navigation }: ScreenProps<'GenreList'>): ReactNode {
  const { t } = useLingui();
  const query = useTalkLibrary();
  const editLibrary = useEditLibrary();
  if (!query.data) return <PostPlaceholder title={t`Edit topics`} query={query} />;
  const isFull = query.data.genres.length >= MAX_GENRE_COUNT;
  return (
    <Screen title={t`Edit topics`} maxWidth={WIDE_COLUMN_WIDTH}>
      <OrderedList
        items={query.data.genres.map((genre) => ({
          ...genre,
          text: genre.name,
          textEn: genre.nameEn,
        }))}
        hint={
          isFull
            ? t`The limit of ${MAX_GENRE_COUNT} genres is reached. Delete one to add another.`
            : t`Open a genre to edit it and its topics.`
        }
        onOpen={(genreId) => navigation.navigate('TopicList', { genreId })}
        onMove={(move) => editLibrary(talkEndpoints.updateTalkGenre, move)}
      />
      <IconButton
        icon={Plus}
        label={t`Add a genre`}
        variant="floating"
        isDisabled={isFull}
        onPress={() => navigation.navigate('GenreForm')}
      />
    </Screen>
  );
}
