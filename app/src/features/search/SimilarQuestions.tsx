import { countCharacters, takeCharacters, trimText } from '@atobanashi/contract/core/text';
import { SEARCH_QUERY_LIMIT, searchEndpoints } from '@atobanashi/contract/features/search';
import { useLingui } from '@lingui/react/macro';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useAccount } from '../../core/context';
import { getQueryKey } from '../../core/data/query-client';
import { useRootNavigation } from '../../core/navigation';
import { useDebouncedValue } from '../../core/use-debounced-value';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const DEBOUNCE_MS = 600;
const MIN_TITLE_LENGTH = 2;

/** Answered questions that resemble `typedTitle`. It is only a hint, so a failure shows nothing. */
export function SimilarQuestions({ typedTitle }: { typedTitle: string }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { callApi } = useAccount();
  const navigation = useRootNavigation();
  const title = useDebouncedValue(
    takeCharacters(trimText(typedTitle), SEARCH_QUERY_LIMIT.max),
    DEBOUNCE_MS,
  );
  const isEnabled = countCharacters(title) >= MIN_TITLE_LENGTH;
  const { data } = useQuery({
    queryKey: getQueryKey(searchEndpoints.listSimilarQuestions, { title }),
    queryFn: () => callApi(searchEndpoints.listSimilarQuestions, { title }),
    enabled: isEnabled,
    gcTime: 0,
    // Keeps the form from shifting on each pause in typing.
    placeholderData: keepPreviousData,
  });
  if (!isEnabled || !data || data.items.length === 0) return null;
  return (
    <Column style={styles.panel}>
      <Text aria-live="polite" variant="label" color="textMuted" style={styles.heading}>
        {t`Similar questions with answers`}
      </Text>
      {data.items.map(({ id, title: similarTitle, answerCount }) => (
        <Touchable
          key={id}
          role="link"
          onPress={() => navigation.push('Question', { id })}
          style={styles.row}
        >
          <Row gap="sm">
            <Column isFlexible>
              <Text variant="label" numberOfLines={2}>
                {similarTitle}
              </Text>
              <Text variant="caption" color="textMuted">{t`Answers (${answerCount})`}</Text>
            </Column>
            <Icon icon={ChevronRight} size={18} color="textMuted" />
          </Row>
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  heading: { paddingVertical: SPACE.md },
  row: { paddingVertical: SPACE.sm, borderTopWidth: 1, borderTopColor: colors.divider },
}));
