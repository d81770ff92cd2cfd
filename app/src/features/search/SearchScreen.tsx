import { countCharacters, trimText } from '@atobanashi/contract/core/text';
import { SEARCH_QUERY_LIMIT } from '@atobanashi/contract/features/search';
import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type TextInput as NativeTextInput } from 'react-native';
import { useDebouncedValue } from '../../core/use-debounced-value';
import { EmptyState } from '../../ui/EmptyState';
import { describeTextError } from '../../ui/error-messages';
import { TextInput } from '../../ui/form/TextInput';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { createThemedStyles } from '../../ui/theme';
import { SPACE, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';

const DEBOUNCE_MS = 350;

/** The search text lives in this component's state alone, never in route parameters or storage. */
export function SearchScreen(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const inputRef = useRef<NativeTextInput>(null);
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(trimText(text), DEBOUNCE_MS);

  function selectSuggestion(word: string): void {
    setText(word);
    Keyboard.dismiss();
  }

  function clearText(): void {
    setText('');
    inputRef.current?.focus();
  }

  function renderBody(): ReactNode {
    if (text === '' || searchText === '') return <SearchSuggestions onSelect={selectSuggestion} />;
    if (countCharacters(searchText) > SEARCH_QUERY_LIMIT.max) {
      const message = t(describeTextError('too_long', searchText, SEARCH_QUERY_LIMIT));
      return <EmptyState icon={SearchX} message={message} />;
    }
    return <SearchResults searchText={searchText} />;
  }

  return (
    <Screen title={t`Search`}>
      <View style={styles.bar}>
        <View style={styles.field}>
          <TextInput
            ref={inputRef}
            label={t`Search experiences and questions`}
            placeholder={t`Search experiences and questions`}
            value={text}
            onChangeText={setText}
            autoFocus
            autoCapitalize="none"
            autoComplete="off"
            enterKeyHint="search"
            style={text !== '' && styles.clearableInput}
          />
          {text !== '' && (
            <View style={styles.clearButton}>
              <IconButton icon={X} label={t`Clear search`} variant="muted" onPress={clearText} />
            </View>
          )}
        </View>
      </View>
      {renderBody()}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: SPACE.page,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  field: { justifyContent: 'center' },
  clearableInput: { paddingRight: TOUCH_TARGET_SIZE },
  clearButton: { position: 'absolute', right: 0 },
}));
