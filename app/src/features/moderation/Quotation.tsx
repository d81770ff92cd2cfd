import type { ReactNode } from 'react';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';

interface QuotationProps {
  label: string;
  /** Null or empty renders nothing. */
  text: string | null;
  numberOfLines?: number;
}

export function Quotation({ label, text, numberOfLines }: QuotationProps): ReactNode {
  const styles = useStyles();
  if (!text) return null;
  return (
    <Column style={styles.quotation}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="caption" numberOfLines={numberOfLines}>
        {text}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quotation: { paddingLeft: SPACE.md, borderLeftWidth: 2, borderLeftColor: colors.divider },
}));
