import { trimText } from '@atobanashi/contract/core/text';
import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { TextInput } from '../../../ui/form/TextInput';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Layout';
import { createThemedStyles } from '../../../ui/theme';
import { SPACE } from '../../../ui/tokens';
import { useBackButton } from '../../../ui/use-back-button';
import type { Place } from '../places/place';
import { PlaceResults } from './PlaceResults';

interface PlaceSearchProps {
  onSelect(place: Place): void;
  /** Fills the space beneath the search box. The results cover it while there is a query. */
  children: ReactNode;
}

export function PlaceSearch({ onSelect, children }: PlaceSearchProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const [text, setText] = useState('');
  const query = trimText(text);
  const label = t`Search for an area, station or spot`;

  function closeResults(): void {
    setText('');
    Keyboard.dismiss();
  }

  function selectPlace(place: Place): void {
    closeResults();
    onSelect(place);
  }

  useBackButton(query === '' ? undefined : closeResults);

  return (
    <>
      <Row style={styles.searchBox}>
        <TextInput
          label={label}
          placeholder={label}
          value={text}
          onChangeText={setText}
          autoCapitalize="none"
          enterKeyHint="search"
          style={styles.input}
        />
        {text !== '' && (
          <IconButton icon={X} label={t`Clear`} variant="muted" onPress={closeResults} />
        )}
      </Row>
      <Column isFlexible>
        {/* Without `collapsable`, a change of `aria-hidden` would re-parent the native map. */}
        <Column isFlexible collapsable={false} aria-hidden={query !== ''}>
          {children}
        </Column>
        {query !== '' && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={[StyleSheet.absoluteFill, styles.results]}
          >
            <PlaceResults query={query} onSelect={selectPlace} onClose={closeResults} />
          </ScrollView>
        )}
      </Column>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  searchBox: { paddingHorizontal: SPACE.page, paddingVertical: SPACE.xs },
  input: { flex: 1, minWidth: 0 },
  results: { backgroundColor: colors.background },
}));
