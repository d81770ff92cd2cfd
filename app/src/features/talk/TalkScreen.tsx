import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import { useCallback, type ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { useRootNavigation } from '../../core/navigation';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Layout';
import { LoadError } from '../../ui/LoadError';
import { MenuRow } from '../../ui/MenuRow';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { DateSafetyLink } from '../safety/DateSafetyLink';
import { GenreGrid, GenreGridSkeleton } from './GenreGrid';
import { formatTopicCount } from './localized-text';
import { STARRED_DECK_ID, TalkStore } from './talk-store';
import { useTalkLibrary } from './use-talk-library';

export const TalkScreen = observer(function TalkScreen(): ReactNode {
  const { t, i18n } = useLingui();
  const navigation = useRootNavigation();
  const { starredIds } = useAccount().getStore(TalkStore);
  const { data: library, error, isFetching, refetch } = useTalkLibrary();
  const starredCount = library?.topics.filter(({ id }) => starredIds.includes(id)).length ?? 0;

  const refetchLibrary = useCallback(() => void refetch({ cancelRefetch: false }), [refetch]);
  useFocusEffect(refetchLibrary);

  function renderGenres(): ReactNode {
    if (!library)
      return error && !isFetching ? (
        <LoadError error={error} onRetry={refetchLibrary} />
      ) : (
        <GenreGridSkeleton />
      );
    if (library.genres.length > 0) return <GenreGrid library={library} />;
    return (
      <EmptyState
        icon={MessagesSquare}
        message={t`There are no topics here yet.`}
        action={<Button variant="secondary" label={t`Check again`} onPress={refetchLibrary} />}
      />
    );
  }

  return (
    <Screen title={t`Talk`}>
      <ScrollBody>
        <Column gap="lg">
          <Text color="textMuted">{t`Lost for words? Pick a genre and draw a card.`}</Text>
          {renderGenres()}
          <Column>
            <MenuRow
              icon={Star}
              label={t`Starred topics`}
              value={formatTopicCount(i18n, starredCount)}
              hasChevron
              onPress={() => navigation.navigate('TalkDeck', { deckId: STARRED_DECK_ID })}
            />
          </Column>
          <DateSafetyLink />
        </Column>
      </ScrollBody>
    </Screen>
  );
});
