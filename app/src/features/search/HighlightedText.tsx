import { splitByMatches } from '@atobanashi/contract/features/search/matches';
import type { ReactNode } from 'react';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';

interface HighlightedTextProps {
  text: string;
  terms: string[];
  variant?: 'body' | 'heading';
}

export function HighlightedText({ text, terms, variant }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text variant={variant}>
      {splitByMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} testID="match" variant={variant} color="accent" style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { fontWeight: '700', backgroundColor: colors.accentMuted },
}));
