import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Column, layoutStyles } from './Layout';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADIUS, SPACE } from './tokens';
import { Touchable } from './Touchable';

interface FeatureLinkProps {
  icon: LucideIcon;
  title: string;
  description: string;
  /** Adds the page margins, which a list does not have. */
  isListHeader?: boolean;
  onPress(): void;
}

/** Introduces another screen from within a list or a form. */
export function FeatureLink({
  icon,
  title,
  description,
  isListHeader,
  onPress,
}: FeatureLinkProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={[layoutStyles.row, styles.link, isListHeader && styles.listHeader]}
    >
      <Icon icon={icon} color="accent" />
      <Column isFlexible>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Column>
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  listHeader: { marginHorizontal: SPACE.page, marginTop: SPACE.md },
}));
