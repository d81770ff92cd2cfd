import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { ScrollBody } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/tokens';

/** Fixed examples, because no one's searches are recorded. */
export function SearchSuggestions({ onSelect }: { onSelect(word: string): void }): ReactNode {
  const { t } = useLingui();
  const words = [
    t`first date`,
    t`second date`,
    t`café`,
    t`message`,
    t`photo`,
    t`bill`,
    t`investment`,
  ];
  return (
    <ScrollBody>
      <Column gap="xs">
        <Text variant="label" color="textMuted">{t`Words to try`}</Text>
        <Row isWrapping style={styles.chips}>
          {words.map((word) => (
            <Chip
              key={word}
              role="button"
              label={word}
              isSelected={false}
              onPress={() => onSelect(word)}
            />
          ))}
        </Row>
      </Column>
      <Notice
        icon={Lock}
        message={t`Your searches aren't saved, on this device or on our server.`}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: SPACE.sm } });
