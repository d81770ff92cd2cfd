import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** Below this count, one author moves a share by more than five percentage points. */
const SMALL_SAMPLE_SIZE = 20;

interface AppFigureProps {
  appLabel: string;
  /** The figure's denominator. */
  authorCount: number;
  label: string;
  value: string;
  onPress(): void;
  children?: ReactNode;
}

/** An app's name with its headline figure. */
export function AppFigure({
  appLabel,
  authorCount,
  label,
  value,
  onPress,
  children,
}: AppFigureProps): ReactNode {
  const { t } = useLingui();
  const authors = t`${authorCount} authors`;
  const caveats = authorCount < SMALL_SAMPLE_SIZE ? [t`Small sample`] : [];
  return (
    <Touchable
      role="link"
      aria-label={[appLabel, `${label} ${value}`, authors, ...caveats].join(', ')}
      onPress={onPress}
    >
      <Column gap="sm">
        <Row gap="xs">
          <Column isFlexible>
            <Text variant="heading">{appLabel}</Text>
            <Row gap="sm" isWrapping>
              <Text variant="caption" color="textMuted">
                {authors}
              </Text>
              {caveats.map((caveat) => (
                <Tag key={caveat} label={caveat} />
              ))}
            </Row>
          </Column>
          <Text variant="display" maxFontSizeMultiplier={1.4}>
            {value}
          </Text>
          <Icon icon={ChevronRight} size={18} color="outline" />
        </Row>
        {children}
      </Column>
    </Touchable>
  );
}
