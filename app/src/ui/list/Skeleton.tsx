import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from '../Layout';
import { createThemedStyles } from '../theme';
import { RADIUS, SPACE } from '../tokens';

/** The outline of entries that are loading. */
export function Skeleton({ entryCount = 4 }: { entryCount?: number }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t`Loading`}>
      {Array.from({ length: entryCount }, (_, index) => (
        <Column key={index} gap="md" style={styles.entry}>
          <Row gap="md">
            <View style={[styles.bar, styles.avatar]} />
            <View style={[styles.bar, styles.short]} />
          </Row>
          <View style={styles.bar} />
          <View style={styles.bar} />
          <View style={[styles.bar, styles.short]} />
        </Column>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  entry: { padding: SPACE.page },
  bar: { height: 15, borderRadius: RADIUS.full, backgroundColor: colors.surfaceMuted },
  avatar: { width: 38, height: 38 },
  short: { width: '40%' },
}));
