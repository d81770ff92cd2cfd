import { getGenreTopics, MAX_TOPIC_COUNT, talkEndpoints } from '@atobanashi/contract/features/talk';
import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../core/navigation';
import { PostPlaceholder } from '../../../ui/content/PostPlaceholder';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { WIDE_COLUMN_WIDTH } from '../../../ui/tokens';
import { getGenreName } from '../localized-text';
import { useTalkLibrary } from '../use-talk-library';
import { OrderedList } from './OrderedList';
import { useEditLibrary } from './use-edit-library';

export function TopicListScreen({ navigation, route }: ScreenProps<'TopicList'>): ReactNode {
  const { t, i18n } = useLingui();
  const { genreId } = route.params;
  const query = useTalkLibrary();
  const editLibrary = useEditLibrary();
  const genre = query.data?.genres.find(({ id }) => id === genreId);
  if (!query.data || !genre) return <PostPlaceholder title={t`Edit topics`} query={query} />;
  const isFull = query.data.topics.length >= MAX_TOPIC_COUNT;
  return (
    <Screen
      title={getGenreName(genre, i18n.locale)}
      maxWidth={WIDE_COLUMN_WIDTH}
      actions={
        <IconButton
          icon={Pencil}
          label={t`Edit genre`}
          onPress={() => navigation.navigate('GenreForm', { id: genreId })}
        />
      }
    >
      <OrderedList
        items={getGenreTopics(query.data, genreId)}
        hint={
          isFull
            ? t`The limit of ${MAX_TOPIC_COUNT} topics in all is reached. Delete one to add another.`
            : t`Keep light topics at the top and deep ones at the bottom.`
        }
        onOpen={(id) => navigation.navigate('TopicForm', { genreId, id })}
        onMove={(move) => editLibrary(talkEndpoints.updateTalkTopic, move)}
      />
      <IconButton
        icon={Plus}
        label={t`Add a topic`}
        variant="floating"
        isDisabled={isFull}
        onPress={() => navigation.navigate('TopicForm', { genreId })}
      />
    </Screen>
  );
}
