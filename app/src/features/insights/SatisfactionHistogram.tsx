import type { AppInsight } from '@atobanashi/contract/features/insights';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { formatShare } from './format-share';

/** The height of a share of 100%. It is the same for every app, so that columns compare. */
const FULL_COLUMN_HEIGHT = 120;

interface SatisfactionHistogramProps {
  shares: NonNullable<AppInsight['satisfactionShares']>;
  onPressLevel(level: number): void;
}

export function SatisfactionHistogram({
  shares,
  onPressLevel,
}: SatisfactionHistogramProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Row style={styles.histogram}>
      {shares.map(({ satisfaction: level, share }) => (
        <Touchable
          key={level}
          role="link"
          aria-label={[t`Satisfaction ${level} of 5`, formatShare(share)].join(', ')}
          disabled={share === 0}
          onPress={() => onPressLevel(level)}
          style={styles.bin}
        >
          <Text
            variant="caption"
            color={share === 0 ? 'textMuted' : 'text'}
            isCentered
            maxFontSizeMultiplier={1.4}
          >
            {formatShare(share)}
          </Text>
          <View style={[styles.column, { height: share * FULL_COLUMN_HEIGHT }]} />
          <View style={styles.axis}>
            <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.4}>
              ★{level}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  histogram: { alignItems: 'stretch' },
  bin: { flex: 1, justifyContent: 'flex-end' },
  column: {
    width: '60%',
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.tag,
    borderTopRightRadius: RADIUS.tag,
    backgroundColor: colors.star,
  },
  axis: { paddingTop: SPACE.xs, borderTopWidth: 1, borderTopColor: colors.outline },
}));
